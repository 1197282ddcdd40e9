export { getCardName, getSuitName } from './cardFace';
export * from './CardFan';
export { CARD_ASPECT_RATIO, CARD_RADIUS_RATIO, getCardSize } from './cardStyle';
export * from './PlayingCard';
export * from './SuitSymbol';
