export { belote } from './belote';
export { briscola } from './briscola';
export { hearts } from './hearts';
export { scopa } from './scopa';
export { tarot } from './tarot';
export { tressette } from './tressette';
export { war } from './war';
