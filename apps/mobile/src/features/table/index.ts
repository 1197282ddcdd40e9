export { ScoreSheet } from './scores/ScoreSheet';
export { DisplayTable } from './spectator/DisplayTable';
export { ReplayTable } from './spectator/ReplayTable';
export * from './TableScreen';
export * from './tableSession';
export * from './text/playerNames';
