// `npm run fuzz:rules` runs the same property at scale.
import fc from 'fast-check';
import { createCustomRulesArbitrary } from '../../../test/createCustomRulesArbitrary';
import { playCustomRules } from '../../../test/playCustomRules';
import { GAMES } from '../../games/registry';

const RUN_COUNT = 4;
const MIN_FINISHED_SHARE = 0.4;

test('a generated rule set is rejected with a reason or plays to the end intact', () => {
  const outcomes = [];

  GAMES.forEach((game, seed) => {
    const property = fc.property(createCustomRulesArbitrary(game), (custom) => {
      outcomes.push(playCustomRules(custom, seed));
    });
    fc.assert(property, { seed, numRuns: RUN_COUNT, endOnFailure: true });
  });

  const finishedCount = outcomes.filter((outcome) => outcome === 'finished').length;
  expect(finishedCount / outcomes.length).toBeGreaterThan(MIN_FINISHED_SHARE);
}, 60_000);
