export { SoloCrashScreen as ErrorBoundary } from '../features/fallback/MatchCrashScreen';
export { SoloScreen as default } from '../features/solo/SoloScreen';
