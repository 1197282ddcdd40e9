import { getGame, listPendingSeats, type Match } from '@card-table/engine';
import { getUtcDate } from '@card-table/progression';
import type { EquippedCosmetics } from '@card-table/protocol';
import type { Page } from 'playwright-core';
import { createCollectionStorage } from '../../apps/mobile/test/collection';
import { createProgressStorage } from '../../apps/mobile/test/progressStorage';
import { createPurchaseStorage } from '../../apps/mobile/test/purchases';
import { findSoloMatch } from '../../apps/mobile/test/soloMatch';
import { chooseEasyMove } from '../../apps/server/test/playMatch';
import { grantPass } from '../../apps/server/test/purchases';
import { TestClient } from '../../apps/server/test/TestClient';
import { createHistory } from '../../packages/progression/test/events';
import { createProfileStorage, createTable, pressButton } from '../harness/onlineSteps';
import type { Scene } from '../harness/scene';
import { openSavedMatch, STATIC_PATH } from '../harness/soloSteps';
import { ALL_VIEWPORTS } from '../harness/viewports';

const COLLECTION_PATH = '/shop?segment=collection';
const profileStorage = createProfileStorage('Camille');

function createSubscriberStorage(choices: Partial<EquippedCosmetics>): Record<string, unknown> {
  return { ...profileStorage, ...createPurchaseStorage(), ...createCollectionStorage(choices) };
}

function selectType(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name }).click();
}

function isFollowingSuit(match: Match): boolean {
  const isPlayerTurn = match.phase === 'playing' && listPendingSeats(match.prompt).join() === '0';
  return isPlayerTurn && match.round.zones['played:1']?.length === 1;
}

function createSoloScene(gameId: string, choices: Partial<EquippedCosmetics>): Scene {
  return {
    name: `collection-table-${gameId}`,
    path: STATIC_PATH,
    storage: createSubscriberStorage(choices),
    async run({ page }) {
      await openSavedMatch(page, findSoloMatch(getGame(gameId), isFollowingSuit));
      await page.getByTestId('table').waitFor();
    },
  };
}

const guestScene: Scene = {
  name: 'collection-guest',
  path: COLLECTION_PATH,
  storage: {
    ...profileStorage,
    ...createProgressStorage(createHistory(getUtcDate(Date.now()), 3, 3)),
  },
  viewports: [],
  async run({ page, capture }) {
    await page.getByText('Your table').waitFor();
    await capture('backs', ALL_VIEWPORTS);
    await pressButton(page, /^Gold Foil/);
    await capture('locked-tier', ['phone', 'small', 'landscape']);
    await pressButton(page, 'Close');
    await pressButton(page, /^Night Sky/);
    await capture('locked-badge');
    await pressButton(page, 'Close');
    await pressButton(page, /^Harlequin/);
    await capture('earned');
    await pressButton(page, 'Equip');
    await page.getByText('The pass unlocks every back').scrollIntoViewIfNeeded();
    await capture('starters');
    await selectType(page, 'Faces');
    await capture('faces', ['phone', 'small']);
    await selectType(page, 'Mats');
    await capture('mats', ['phone', 'tablet']);
    await pressButton(page, /^Royal Damask/);
    await capture('chest');
  },
};

const subscriberScene: Scene = {
  name: 'collection-pass',
  path: COLLECTION_PATH,
  storage: createSubscriberStorage({ back: 'nightSky', face: 'midnight', mat: 'observatory' }),
  viewports: [],
  async run({ page, capture }) {
    await page.getByText('Your table').waitFor();
    await capture('backs');
    await selectType(page, 'Faces');
    for (const name of ['Midnight', 'Heritage', 'Studio']) {
      await pressButton(page, new RegExp(`^${name}`));
      await capture(name.toLowerCase());
      await pressButton(page, 'Close');
    }
    await selectType(page, 'Mats');
    await pressButton(page, /^Observatory/);
    await capture('equipped-mat');
  },
};

const OPPONENTS = [
  [
    { displayName: 'Luca', avatarId: 'owl' },
    { back: 'foil', face: 'midnight' },
  ],
  [
    { displayName: 'Inès', avatarId: 'panda' },
    { back: 'azulejo', face: 'modern' },
  ],
  [
    { displayName: 'Noé', avatarId: 'frog' },
    { back: 'stainedGlass', face: 'heritage' },
  ],
] as const;

async function playNextSeat(page: Page, opponents: TestClient[]): Promise<void> {
  for (const opponent of opponents) {
    const move = chooseEasyMove(await opponent.getState());
    if (move === null) continue;
    await opponent.sendMove(move);
    return;
  }
  await page.getByText('Your turn').waitFor();
  const firstCard = page.getByTestId(/^hand-card-/).first();
  await firstCard.dispatchEvent('click');
  await firstCard.dispatchEvent('click');
}

const onlineScene: Scene = {
  name: 'collection-table-online',
  storage: createSubscriberStorage({ mat: 'walnut' }),
  viewports: [],
  async run({ page, serverUrl, capture }) {
    const code = await createTable(page, 'briscola', ['4 players', 'Off']);
    const opponents: TestClient[] = [];
    for (const [profile, choices] of OPPONENTS) {
      const opponent = await TestClient.signIn({ url: serverUrl }, profile);
      await grantPass(opponent);
      await opponent.requestBody('PATCH', '/me/cosmetics', choices);
      await opponent.join(code);
      await opponent.connect();
      opponents.push(opponent);
    }
    await page.getByText('Noé').waitFor();
    await pressButton(page, /^Start/);
    await page.getByTestId('table').waitFor();
    // Three of the four seats play, so that the trick stays on the table.
    for (const seq of [1, 2, 3]) {
      await playNextSeat(page, opponents);
      await opponents[0]?.socket.waitForMessage((event) => 'seq' in event && event.seq === seq);
    }
    await capture('trick', ['phone', 'landscape']);
    await Promise.all(opponents.map((opponent) => opponent.socket.close()));
  },
};

export const scenes: Scene[] = [
  guestScene,
  subscriberScene,
  onlineScene,
  createSoloScene('tarot', { face: 'modern', mat: 'lagoon' }),
  createSoloScene('belote', { face: 'midnight', mat: 'ballroom' }),
  createSoloScene('tressette', { face: 'heritage', mat: 'damask' }),
  createSoloScene('spades', { face: 'heritage', mat: 'linen' }),
];
