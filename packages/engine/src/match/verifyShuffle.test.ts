import { createTestConfig, getShortestLength, simulateMatch } from '../../test/simulateMatch';
import { GAMES, getGame } from '../games/registry';
import { hashSeed } from '../random/committedShuffle';
import { createMatch } from './match';
import { createMatchView } from './matchView';
import { recordSightings } from './shuffleWitness';
import { verifyShuffle } from './verifyShuffle';

const NONCE = 'ab'.repeat(32);
const OTHER_VALUE = 'cd'.repeat(32);

function playWitnessedMatch(game = getGame('hearts')) {
  const baseConfig = createTestConfig(game, { options: getShortestLength(game) });
  const config = { ...baseConfig, nonces: baseConfig.nonces.with(0, NONCE) };
  const steps = [...simulateMatch(config)];
  const witness = [createMatch(config), ...steps].reduce(
    (current, { match }) => recordSightings(current, createMatchView(match, 0)),
    { seatIndex: 0, seedHash: hashSeed(config.seed), nonce: NONCE, deals: [] },
  );
  const moves = steps.map(({ seatIndex, move }) => ({ seatIndex, move }));
  return { record: { config, moves }, witness };
}

const changeConfig = (record, changes) => ({ ...record, config: { ...record.config, ...changes } });

test.each(GAMES.map((game) => [game.id, game]))('passes an honest match of %s', (_gameId, game) => {
  const { record, witness } = playWitnessedMatch(game);

  expect(verifyShuffle(record, witness).status).toBe('passed');
});

test('re-deals the hand that the seat recorded', () => {
  const { record, witness } = playWitnessedMatch();

  const [deal] = verifyShuffle(record, witness).deals;

  expect(deal.redealtCards).toEqual(createMatch(record.config).match.round.zones['hand:0']);
});

test('fails the hash of a replaced seed', () => {
  const { record, witness } = playWitnessedMatch();

  const verification = verifyShuffle(changeConfig(record, { seed: OTHER_VALUE }), witness);

  expect(verification).toMatchObject({ status: 'failed', hashStatus: 'failed' });
});

test('fails a replaced nonce', () => {
  const { record, witness } = playWitnessedMatch();
  const nonces = record.config.nonces.with(0, OTHER_VALUE);

  const verification = verifyShuffle(changeConfig(record, { nonces }), witness);

  expect(verification).toMatchObject({ status: 'failed', nonceStatus: 'failed' });
});

test('fails a deal in which an opponent showed a card that the seed does not give them', () => {
  const { record, witness } = playWitnessedMatch();
  const [first, second] = witness.deals[0].sightings.filter(({ zoneId }) => zoneId === 'played:2');
  [first.card, second.card] = [second.card, first.card];

  const verification = verifyShuffle(record, witness);

  expect(verification).toMatchObject({
    status: 'failed',
    hashStatus: 'passed',
    dealStatus: 'failed',
  });
});

test('says which part it could not check when the phone sent no nonce', () => {
  const { record, witness } = playWitnessedMatch();

  expect(verifyShuffle(record, { ...witness, nonce: null })).toMatchObject({
    status: 'unavailable',
    hashStatus: 'passed',
    nonceStatus: 'unavailable',
    dealStatus: 'passed',
  });
});

test('passes nothing without a stored witness', () => {
  expect(verifyShuffle(playWitnessedMatch().record, null)).toMatchObject({
    hashStatus: 'unavailable',
    nonceStatus: 'unavailable',
    dealStatus: 'unavailable',
  });
});
