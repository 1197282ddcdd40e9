import type { CardValues } from '../rules/rules';

/** An ace counts 1, a number card its number and a court card 10. */
// prettier-ignore
export const PIP_VALUES: CardValues = {
  A: 1, 2: 2, 3: 3, 4: 4, 5: 5, 6: 6, 7: 7, 8: 8, 9: 9, 10: 10, J: 10, Q: 10, K: 10,
};
