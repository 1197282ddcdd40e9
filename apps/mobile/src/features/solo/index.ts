export { LocalMatch } from './LocalMatch';
