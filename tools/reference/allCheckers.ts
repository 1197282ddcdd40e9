export { coincheChecker } from './coinche';
export { cribbageChecker } from './cribbage';
export { euchreChecker } from './euchre';
export { ginRummyChecker } from './ginRummy';
export { heartsChecker } from './hearts';
export { ohHellChecker } from './ohHell';
export { spadesChecker } from './spades';
export { tarotChecker } from './tarot';
