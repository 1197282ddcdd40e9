export { coincheChecker } from './coinche';
export { euchreChecker } from './euchre';
export { heartsChecker } from './hearts';
export { tarotChecker } from './tarot';
