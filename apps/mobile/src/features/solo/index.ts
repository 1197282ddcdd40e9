export { LocalMatch } from './LocalMatch';
export { useSavedSoloMatch, useStartSoloMatch } from './useSoloMatch';
