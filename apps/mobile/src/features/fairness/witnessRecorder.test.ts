import { createRange } from '@card-table/engine';

import { createTestServices } from '../../../test/testServices';
import { createWitnessRecorder } from './witnessRecorder';
import { MAX_STORED_WITNESS_COUNT, readWitness } from './witnessStorage';

const COLLECTING = { commitment: { seedHash: 'hash', nonces: null }, seatIndex: 0, view: null };

const createDealtObservation = (phase, seedHash = 'hash') => ({
  commitment: { seedHash, nonces: [] },
  seatIndex: 0,
  view: { phase, seq: 0, dealIndex: 0, round: { roundIndex: 0, zones: { 'hand:0': ['QS'] } } },
});

async function recordMatch(services, observations, matchId = 'match') {
  const sendNonce = jest.fn();
  const recorder = createWitnessRecorder(services, matchId, sendNonce);
  observations.forEach(recorder.observe);
  return { witness: await recorder.getWitness(), sendNonce };
}

test('sends the stored nonce once', async () => {
  const { witness, sendNonce } = await recordMatch(createTestServices(), [COLLECTING, COLLECTING]);

  expect(sendNonce.mock.calls).toEqual([[{ matchId: 'match', nonce: witness.nonce }]]);
});

test('sends the same nonce after a relaunch', async () => {
  const services = createTestServices();
  const firstLaunch = await recordMatch(services, [COLLECTING]);

  const secondLaunch = await recordMatch(services, [COLLECTING]);

  expect(secondLaunch.sendNonce.mock.calls).toEqual(firstLaunch.sendNonce.mock.calls);
});

test('has no nonce when the cards were dealt before the phone connected', async () => {
  const { witness } = await recordMatch(createTestServices(), [createDealtObservation('playing')]);

  expect(witness.nonce).toBeNull();
});

test('keeps the first hash when the server later publishes another', async () => {
  const observations = [COLLECTING, createDealtObservation('playing', 'otherHash')];

  const { witness } = await recordMatch(createTestServices(), observations);

  expect(witness.seedHash).toBe('hash');
});

test('records nothing of a match that it first sees finished', async () => {
  const { witness } = await recordMatch(createTestServices(), [createDealtObservation('finished')]);

  expect(witness).toBeNull();
});

test('stores the cards that the seat saw', async () => {
  const services = createTestServices();
  await recordMatch(services, [COLLECTING, createDealtObservation('playing')]);

  const witness = await readWitness(services.storage, 'match');

  expect(witness.deals[0].sightings).toEqual([{ seq: 0, zoneId: 'hand:0', index: 0, card: 'QS' }]);
});

test('removes only the oldest witness beyond the limit', async () => {
  const services = createTestServices();
  for (const index of createRange(MAX_STORED_WITNESS_COUNT + 1)) {
    await recordMatch(services, [COLLECTING], `match-${index}`);
  }

  const witnesses = await Promise.all(
    ['match-0', 'match-1'].map((matchId) => readWitness(services.storage, matchId)),
  );

  expect(witnesses).toEqual([null, expect.objectContaining({ seedHash: 'hash' })]);
});
