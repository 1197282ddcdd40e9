export { hearts } from './hearts';
export { war } from './war';
