export { heartsChecker } from './hearts';
