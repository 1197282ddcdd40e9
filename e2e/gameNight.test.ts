import { createPurchaseStorage } from '../apps/mobile/test/purchases';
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
const EVENING_TIMEOUT_MS = 480_000;

let harness;
const clients = [];

beforeAll(async () => {
  harness = await startHarness();
}, STARTUP_TIMEOUT_MS);

afterAll(() => harness?.stop());

async function openDevice(options) {
  const client = await harness.openClient(options);
  clients.push(client);
  return client;
}

const waitForText = (page, text) => page.getByText(text).last().waitFor();

async function addDisplay(host, code) {
  const { page, setViewport } = await openDevice({ path: '/join' });
  await setViewport('tabletLandscape');
  await page.getByRole('switch', { name: 'Use as table display' }).click();
  await page.getByRole('textbox', { name: 'Table code' }).fill(code);
  await pressButton(host, 'Allow');
  await page.getByRole('img', { name: 'QR code to join this table' }).waitFor();
  return page;
}

async function changeGame(host, gameName, choices) {
  await pressButton(host, 'Change game');
  await pressButton(host, gameName);
  for (const name of choices) await host.getByRole('radio', { name, exact: true }).click();
  await pressButton(host, `Play ${gameName}`);
}

async function takeOverBot(host, code) {
  const storage = createProfileStorage('Inès');
  const { page } = await openDevice({ path: `/join/${code}`, storage });
  await pressButton(page, 'Ask to play now');
  await pressButton(host, 'Let them in');
  return page;
}

async function readTally(page) {
  const entries = await page.getByLabel(/^\S+, \d wins?$/).all();
  return Promise.all(entries.map((entry) => entry.getAttribute('aria-label')));
}

test(
  'one table plays three games, with a display, a pause and a latecomer',
  async () => {
    const storage = { ...createProfileStorage('Camille'), ...createPurchaseStorage(['cuckoo']) };
    const { page: host } = await openDevice({ storage });
    const code = await createTable(host, 'war', ['10 battles', 'Off']);
    const { page: luca } = await joinByLink(openDevice, 'Luca', code);
    const display = await addDisplay(host, code);

    await pressButton(host, 'Start game');
    await display.getByTestId('display-table').waitFor();
    await Promise.all([playWar(host), playWar(luca)]);
    await waitForText(display, '1 game played');

    await changeGame(host, 'Briscola', ['3 players', 'One round']);
    await pressButton(host, 'Add bot');
    await pressButton(host, 'Start game');
    await pressButton(luca, 'Menu');
    await pressButton(luca, 'Pause the game');
    await Promise.all([host, display].map((page) => waitForText(page, 'Luca paused the game.')));
    const ines = await takeOverBot(host, code);
    await pressButton(ines, 'Resume');
    const players = [host, luca, ines];
    await Promise.all(players.map(playByTapping));

    await changeGame(host, 'Cuckoo', ['1 life']);
    await pressButton(host, 'Start game');
    await Promise.all(players.map((page) => page.getByTestId('table').waitFor()));
    await Promise.all(players.map(playByTapping));

    await waitForText(display, '3 games played');
    const [displayTally, ...playerTallies] = await Promise.all(
      [display, ...players].map(readTally),
    );
    const names = displayTally.map((entry) => entry.split(',')[0]);
    expect(names.sort()).toEqual(['Camille', 'Inès', 'Luca']);
    expect(playerTallies).toEqual([displayTally, displayTally, displayTally]);
    expect(clients.flatMap((client) => client.pageErrors)).toEqual([]);
  },
  EVENING_TIMEOUT_MS,
);
