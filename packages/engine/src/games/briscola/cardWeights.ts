import type { FeatureWeights } from '../../bots/featureWeights';

/**
 * The point margin that one unit of each feature gains over the round, for each role of
 * `describeCardChoice`. The weights are fitted together, so one has no meaning alone. After changing
 * a feature, replace them with the output of `npm run fit:weights -- --game briscola --matches 5000`.
 */
export const CARD_WEIGHTS: FeatureWeights = {
  keepsCheapLead: [1.11, 1.09],
  plainAce: [-2.13, -1.7],
  plainCarichiKept: [1.21, 1.13],
  plainCarico: [-2, 1.03],
  plainCaricoStockShare: [-10.05, -9.92],
  plainPoints: [-0.28, -0.68],
  plainStrength: [0.17, 0.09],
  suitCaricoKept: [0.32, 1.38],
  suitHigherPoints: [-1.94, 3.55],
  suitUnseenShare: [-11.98, -14.53],
  trump: [-1.07, -0.31],
  trumpCarico: [-1.93, 3.79],
  trumpOnly: [-1.97, -1.11],
  trumpPoints: [-0.64, -2.89],
  trumpPointsStockShare: [-0.01, 0.44],
  trumpStockShare: [0.33, -4.19],
  trumpStrength: [0.26, 0.46],
  trumpUnseenCarichi: [-12.35, -7.64],
  trumpsKept: [0.69, 0.62],
  win: [-5.19, -3.41],
  winLastDraw: [-8.63, -6.44],
  winLedPoints: [0, 1.92],
  winOwnPoints: [0.71, 1.99],
  winUpcardPoints: [-2.01, -2.15],
  winWithoutCheapLead: [0.67, -1.25],
};
