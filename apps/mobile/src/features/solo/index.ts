export { useSavedSoloMatch, useStartSoloMatch } from './useSoloMatch';
