import { createCustomRules } from '@card-table/engine';
import { randomUUID } from 'node:crypto';
import type { Page } from 'playwright-core';
import {
  approveLatestDisplay,
  joinAndWait,
  requestDisplay,
} from '../../apps/server/test/gameNight';
import { grantPass } from '../../apps/server/test/purchases';
import type { TestClient } from '../../apps/server/test/TestClient';
import { createProfileStorage, pressButton } from '../harness/onlineSteps';
import type { Scene, SceneContext } from '../harness/scene';
import {
  playMoves,
  shareDevice,
  signInDevice,
  startAndDeal,
  stayConnected,
} from '../harness/scriptedTable';
import { ALL_VIEWPORTS, type ViewportName } from '../harness/viewports';

const TABLE_REQUEST = {
  gameId: 'briscola',
  seatCount: 4,
  turnTimeoutSeconds: null,
  houseRules: { matchLength: 1 },
  houseRuleSetName: 'Sunday rules',
};
const DISPLAY_VIEWPORTS: ViewportName[] = ['tabletLandscape', 'tablet', 'phone'];
const MID_MATCH_SEQ = 6;

async function addPlayer(
  { page, serverUrl }: SceneContext,
  code: string,
  ...profile: [string, 'owl' | 'panda' | 'lion']
): Promise<TestClient> {
  const player = await signInDevice(serverUrl, ...profile);
  await joinAndWait(player, code);
  await stayConnected(player, page);
  return player;
}

/** Camille hosts and Luca has a seat, both without a browser. */
async function openScriptedTable(
  context: SceneContext,
): Promise<{ host: TestClient; luca: TestClient; code: string }> {
  const host = await signInDevice(context.serverUrl, 'Camille', 'fox');
  const code = await host.createTable(TABLE_REQUEST);
  await stayConnected(host, context.page);
  return { host, code, luca: await addPlayer(context, code, 'Luca', 'owl') };
}

function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).last().waitFor();
}

async function captureChangeOfGame({ page, capture }: SceneContext): Promise<void> {
  await pressButton(page, 'Change game');
  await capture('picker', ALL_VIEWPORTS);
  await page.getByRole('button', { name: 'War', exact: true }).scrollIntoViewIfNeeded();
  await capture('picker-unfit');
  await page.getByRole('tab', { name: 'My games' }).click();
  await capture('picker-own');
  await page.getByRole('tab', { name: 'Community' }).click();
  await capture('picker-community');
  await page.getByRole('tab', { name: 'Classic' }).click();
  await pressButton(page, 'Hearts');
  await capture('setup', ALL_VIEWPORTS);
  await pressButton(page, 'Play Hearts');
  await page.getByRole('button', { name: 'Start game' }).waitFor();
}

async function runHostScene(context: SceneContext): Promise<void> {
  const { page, serverUrl, capture } = context;
  const host = await shareDevice(page, serverUrl);
  await host.request('PATCH', '/me', { displayName: 'Camille', avatarId: 'fox' });
  const code = await host.createTable(TABLE_REQUEST);
  await page.goto(`/tables/${host.tableId}`);
  const luca = await addPlayer(context, code, 'Luca', 'owl');
  const ines = await addPlayer(context, code, 'Inès', 'panda');
  await requestDisplay(await signInDevice(serverUrl, 'Living room', 'frog'), code);
  await waitForText(page, 'Use a table display?');
  await capture('display-request');
  await pressButton(page, 'Allow');
  await waitForText(page, 'Showing the table');
  await pressButton(page, 'Shuffle teams');
  await capture('teams');

  await host.post('bots', { botLevel: 'easy' });
  await host.post('start');
  await page.getByTestId('table').waitFor();
  const latecomer = await addPlayer(context, code, 'Maximilian Alexander', 'lion');
  const { seats } = (await host.getState()).table;
  await latecomer.post('seat-request', { seatIndex: seats.find((seat) => !seat.player)?.index });
  await waitForText(page, 'wants to play');
  await capture('takeover-request', ['phone', 'small', 'landscape']);
  await pressButton(page, 'Next game');

  await pressButton(page, 'Menu');
  await pressButton(page, 'Pause the game');
  await ines.socket.close();
  await waitForText(page, 'You paused the game.');
  await capture('paused', ALL_VIEWPORTS);
  await pressButton(page, 'Table code and display');
  await capture('visitors', ['phone', 'tablet']);
  await pressButton(page, 'Remove Maximilian Alexander');
  await capture('remove-waiting');
  await pressButton(page, 'Remove');
  await waitForText(page, 'Removed from this table');
  await capture('removed', ['tablet']);
  await pressButton(page, 'Close');
  await pressButton(page, 'Resume');

  await stayConnected(ines, page);
  await playMoves([luca, ines, host]);
  await pressButton(page, 'See the result');
  await luca.post('ready', { isReady: true });
  await waitForText(page, 'Luca wants a rematch');
  await capture('rematch', ALL_VIEWPORTS);
  await ines.post('leave');
  await waitForText(page, 'Someone left');
  await pressButton(page, 'Rematch');
  await capture('rematch-seats');
  await ines.join(code);

  await captureChangeOfGame(context);
  await page.getByText('Tonight’s wins').scrollIntoViewIfNeeded();
}

async function runLatecomerScene(context: SceneContext): Promise<void> {
  const { page, serverUrl, capture } = context;
  const { host, luca, code } = await openScriptedTable(context);
  await host.post('bots', { botLevel: 'easy' });
  await startAndDeal(host);
  await playMoves([host, luca], MID_MATCH_SEQ);
  await page.goto(`/join/${code}`);
  await waitForText(page, 'The game is under way');
  await capture('choice', ALL_VIEWPORTS);

  await pressButton(page, 'Ask to play now');
  await waitForText(page, 'Asking Camille');
  await capture('pending');
  const { user } = await shareDevice(page, serverUrl);
  await host.post(`waiting-players/${user.id}/answer`, { isApproved: false });
  await waitForText(page, 'Camille asks you to wait');
  await capture('declined');
  await pressButton(page, 'Watch while you wait');
  await capture('watching');

  await playMoves([host, luca]);
  await waitForText(page, 'The game has just ended');
  await capture('finished');
  await host.post('game', { gameId: 'war' });
  await waitForText(page, 'Every seat is taken');
  await page.context().setOffline(true);
  await waitForText(page, 'No connection');
}

async function runDisplayScene(context: SceneContext): Promise<void> {
  const { page, capture } = context;
  const { host, luca, code } = await openScriptedTable(context);
  await page.getByRole('switch', { name: 'Use as table display' }).click();
  await capture('join', ['phone', 'small', 'tabletLandscape']);
  await page.getByRole('textbox', { name: 'Table code' }).fill(code);
  await waitForText(page, 'Waiting for the host');
  await capture('pending', ['tabletLandscape']);

  const displayId = await approveLatestDisplay(host);
  const ines = await addPlayer(context, code, 'Inès', 'panda');
  await luca.post('ready', { isReady: true });
  await waitForText(page, 'Scan to join');
  await capture('lobby', [...DISPLAY_VIEWPORTS, 'landscape']);
  await host.post('bots', { botLevel: 'easy' });
  await startAndDeal(host);
  await playMoves([host, luca, ines], MID_MATCH_SEQ);
  await page.getByTestId('display-table').waitFor();
  await capture('table', DISPLAY_VIEWPORTS);

  await luca.post('pause', { isPaused: true });
  await waitForText(page, 'Luca paused the game.');
  await capture('paused', ['tabletLandscape']);
  await luca.post('pause', { isPaused: false });
  await playMoves([host, luca, ines]);
  await waitForText(page, 'to start the next game');
  await capture('result', DISPLAY_VIEWPORTS);
  await host.post('game', { gameId: 'hearts' });
  await waitForText(page, 'Scan to join');
  await capture('next-lobby', ['tabletLandscape', 'tablet']);
  await grantPass(host);
  await host.post('game', { gameId: 'president', seatCount: 10 });
  await waitForText(page, 'President');
  await capture('ten-seats', ['tabletLandscape', 'tablet']);

  await pressButton(page, 'Stop the display');
  await capture('stop', ['tabletLandscape']);
  await pressButton(page, 'Cancel');
  await host.request('DELETE', `/tables/${host.tableId}/displays/${displayId}`);
  await waitForText(page, 'The display is off');
}

async function runGuestScene(context: SceneContext): Promise<void> {
  const { page, serverUrl, capture } = context;
  const { host, luca, code } = await openScriptedTable(context);
  await page.goto(`/join/${code}`);
  await waitForText(page, '3 of 4 seats');
  const ownSeat = await shareDevice(page, serverUrl);
  ownSeat.tableId = host.tableId;
  await host.post('bots', { botLevel: 'easy' });
  await startAndDeal(host);
  await addPlayer(context, code, 'Maximilian Alexander', 'lion');
  await waitForText(page, 'is waiting to play');
  await capture('arrival');
  await playMoves([host, luca, ownSeat]);
  await pressButton(page, 'See the result');
  await capture('result');
  await pressButton(page, 'Rematch');
  await waitForText(page, 'Waiting for Camille to start');
  await capture('accepted', ['phone', 'small']);

  const customGameId = randomUUID();
  await host.requestBody('POST', '/me/games', {
    id: customGameId,
    baseRevision: null,
    name: 'Backward Hearts',
    notes: 'Whoever takes the queen of spades fetches the snacks.',
    tips: [],
    rules: { ...createCustomRules('hearts'), overrides: { direction: 'counterClockwise' } },
  });
  await host.post('game', { gameId: 'hearts', customGameId });
  await waitForText(page, 'Based on Hearts');
  await capture('custom-lobby', ['tablet']);
  await page.getByText('fetches the snacks').scrollIntoViewIfNeeded();
}

export const scenes: Scene[] = [
  {
    name: 'night-host',
    storage: createProfileStorage('Camille'),
    viewports: ['phone', 'tablet'],
    run: runHostScene,
  },
  { name: 'night-guest', storage: createProfileStorage('Inès'), run: runGuestScene },
  { name: 'night-latecomer', storage: createProfileStorage('Inès'), run: runLatecomerScene },
  { name: 'night-display', path: '/join', viewports: ['tabletLandscape'], run: runDisplayScene },
];
