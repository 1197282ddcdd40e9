// Usage: npm run fuzz:rules -- [--count N] [--seed N] [--game ID]
import { parseArgs } from 'node:util';
import { GAMES, getGame, groupBy, type CustomRules, type Game } from '@card-table/engine';
import fc from 'fast-check';
import { createCustomRulesArbitrary } from '../packages/engine/test/createCustomRulesArbitrary';
import { playCustomRules } from '../packages/engine/test/playCustomRules';
import { parseCount } from './parseGameArguments';

const { values } = parseArgs({
  options: {
    count: { type: 'string', default: '1000' },
    seed: { type: 'string', default: '1' },
    game: { type: 'string' },
  },
});

function runRuleSet(custom: CustomRules, seedNumber: number): string {
  try {
    const outcome = playCustomRules(custom, seedNumber);
    if (outcome === 'capped')
      console.error(`capped: seedNumber ${seedNumber} ${JSON.stringify(custom)}`);
    return outcome;
  } catch (error) {
    console.error(`failed: seedNumber ${seedNumber} ${JSON.stringify(custom)}`, error);
    return 'failed';
  }
}

function countOutcomes(outcomes: readonly string[]): Record<string, number> {
  const groups = groupBy(outcomes, (outcome) => outcome);
  return Object.fromEntries([...groups].map(([outcome, group]) => [outcome, group.length]));
}

function runGame(game: Game, ruleSetCount: number): string[] {
  const parameters = { numRuns: ruleSetCount, seed: Number(values.seed) };
  const outcomes = fc.sample(createCustomRulesArbitrary(game), parameters).map(runRuleSet);
  console.log(game.id, JSON.stringify(countOutcomes(outcomes)));
  return outcomes;
}

const games = values.game === undefined ? GAMES : [getGame(values.game)];
const ruleSetsPerGame = Math.ceil(parseCount('--count', values.count) / games.length);
const outcomes = games.flatMap((game) => runGame(game, ruleSetsPerGame));

console.log(JSON.stringify({ ruleSetCount: outcomes.length, ...countOutcomes(outcomes) }));
process.exitCode = outcomes.includes('failed') ? 1 : 0;
