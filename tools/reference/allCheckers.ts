export { coincheChecker } from './coinche';
export { euchreChecker } from './euchre';
export { heartsChecker } from './hearts';
export { ohHellChecker } from './ohHell';
export { spadesChecker } from './spades';
export { tarotChecker } from './tarot';
