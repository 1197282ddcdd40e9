import { startHarness } from './harness/harness';
import {
  createProfileStorage,
  createTable,
  joinByLink,
  playWar,
  pressButton,
} from './harness/onlineSteps';
import { playByTapping } from './harness/playByTapping';

// A cold web export takes minutes.
const STARTUP_TIMEOUT_MS = 600_000;
const MATCH_TIMEOUT_MS = 240_000;

jest.setTimeout(MATCH_TIMEOUT_MS);

let harness;
let clients = [];

beforeAll(async () => {
  harness = await startHarness();
}, STARTUP_TIMEOUT_MS);

afterEach(async () => {
  await Promise.all(clients.map((client) => client.close()));
  expect(clients.flatMap((client) => client.pageErrors)).toEqual([]);
});

afterAll(() => harness?.stop());

async function seatTwoPlayers(gameId, matchLength) {
  const host = await harness.openClient({ storage: createProfileStorage('Camille') });
  const code = await createTable(host.page, gameId, [matchLength]);
  const guest = await joinByLink(harness.openClient, 'Luca', code);
  clients = [host, guest];
  return [host.page, guest.page];
}

async function startWar() {
  const pages = await seatTwoPlayers('war', '10 battles');
  await pressButton(pages[0], 'Start game');
  await Promise.all(pages.map((page) => page.getByText('Battle 1 of 10').waitFor()));
  return pages;
}

async function readTotals(page) {
  const totalRow = page.getByText('Total', { exact: true }).locator('../..');
  return (await totalRow.innerText()).match(/\d+/g).map(Number);
}

async function verifyShuffle(page) {
  await pressButton(page, 'Verify shuffle');
  return page.getByRole('heading', { name: /^The shuffle|verified$/ }).innerText();
}

test('two clients play Hearts to the same score sheet, and both verify the shuffle', async () => {
  const [host, guest] = await seatTwoPlayers('hearts', 'To 25');
  await pressButton(host, 'Fill with bots');
  await pressButton(host, 'Add bots');
  await pressButton(host, 'Start game');

  await Promise.all([playByTapping(host), playByTapping(guest)]);

  // Each sheet starts with its viewer's seat.
  const [hostTotal, ...otherTotals] = await readTotals(host);
  expect(await readTotals(guest)).toEqual([...otherTotals, hostTotal]);
  expect(Math.max(hostTotal, ...otherTotals)).toBeGreaterThanOrEqual(25);
  expect([await verifyShuffle(host), await verifyShuffle(guest)]).toEqual([
    'The shuffle was fair',
    'The shuffle was fair',
  ]);
});

test('a client that loses its connection says so, then finishes the match', async () => {
  const [host, guest] = await startWar();
  await guest.context().setOffline(true);
  await guest.getByText('No connection').waitFor();

  await guest.context().setOffline(false);
  await guest.getByText('No connection').waitFor({ state: 'hidden' });
  await Promise.all([playWar(host), playWar(guest)]);

  expect(await verifyShuffle(guest)).toBe('The shuffle was fair');
});

test('a rematch deals both clients a new match whose shuffle verifies', async () => {
  const [host, guest] = await startWar();
  await Promise.all([playWar(host), playWar(guest)]);
  await pressButton(guest, 'Rematch');
  await host.getByText('Luca wants a rematch').waitFor();

  await pressButton(host, 'Rematch');
  await Promise.all([playWar(host), playWar(guest)]);

  expect(await verifyShuffle(guest)).toBe('The shuffle was fair');
});
