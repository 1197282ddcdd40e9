import { getGame } from '@card-table/engine';

import { applyPreset, normalizeSetup } from './normalizeSetup';

const hearts = getGame('hearts');

test('defaults to the first seat count, a 30 s timer and Easy bots', () => {
  expect(normalizeSetup(hearts).setup).toMatchObject({
    seatCount: 4,
    turnTimeoutSeconds: 30,
    botLevel: 'easy',
  });
});

test('keeps a timer that is off', () => {
  expect(normalizeSetup(hearts, { turnTimeoutSeconds: null }).setup.turnTimeoutSeconds).toBeNull();
});

test('replaces a seat count that the game does not allow', () => {
  expect(normalizeSetup(hearts, { seatCount: 9 }).setup.seatCount).toBe(4);
});

test('replaces house rules that the game does not offer', () => {
  const { setup } = normalizeSetup(hearts, { houseRules: { matchLength: 7 } });

  expect(setup.houseRules.matchLength).toBe(100);
});

test('a preset resets the other house rules and keeps the match length', () => {
  const houseRules = applyPreset(
    hearts,
    { jackOfDiamonds: true },
    { matchLength: 25, noPassing: true },
  );

  expect(houseRules).toMatchObject({ matchLength: 25, noPassing: false, jackOfDiamonds: true });
});
