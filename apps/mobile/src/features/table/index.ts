export { ScoreSheet } from './scores/ScoreSheet';
export * from './TableScreen';
export * from './tableSession';
export * from './text/playerNames';
