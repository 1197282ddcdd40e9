export * from './CardFan';
export * from './cardNames';
export { CARD_ASPECT_RATIO, CARD_RADIUS_RATIO, getCardSize } from './cardStyle';
export * from './PlayingCard';
export * from './SuitSymbol';
