// Rates cards by a weighted sum of their features. `npm run fit:weights` fits the weights.
import type { Card } from '../cards/card';
import { sortBy } from '../collections/arrays';

/** Describes a card by named numbers. A feature that is absent counts as 0. */
export type Features = Record<string, number>;

/** For each feature, one weight for each role that a seat can have. */
export type FeatureWeights = Partial<Record<string, readonly number[]>>;

/** The cards that a seat considers on one turn. */
export interface CardChoice {
  /** The index of the seat's role in each row of `FeatureWeights`. */
  roleIndex: number;
  candidates: { card: Card; features: Features }[];
}

/** Building a name costs more than the rest of a rating, so each is built once. */
const productNames: Partial<Record<string, Partial<Record<string, string>>>> = {};

/** Adds the product of each trait and each factor to `features`, as `<trait>By<factor>`. */
export function addProducts(features: Features, traits: Features, factors: Features): void {
  for (const traitName in traits) {
    const names = (productNames[traitName] ??= {});
    for (const factorName in factors) {
      const product = (traits[traitName] ?? 0) * (factors[factorName] ?? 0);
      if (product !== 0) features[(names[factorName] ??= `${traitName}By${factorName}`)] = product;
    }
  }
}

function sumWeightedFeatures(
  features: Features,
  weights: FeatureWeights,
  roleIndex: number,
): number {
  let sum = 0;
  for (const name in features) sum += (features[name] ?? 0) * (weights[name]?.[roleIndex] ?? 0);
  return sum;
}

/** Lists the cards of `choice`, from the best rated. */
export function rankCards(choice: CardChoice, weights: FeatureWeights): Card[] {
  const ratedCards = choice.candidates.map(({ card, features }) => ({
    card,
    rating: sumWeightedFeatures(features, weights, choice.roleIndex),
  }));
  return sortBy(ratedCards, ({ rating }) => -rating).map(({ card }) => card);
}
