import { CARD_BACK_IDS, PASS_ITEM_ID } from '@card-table/protocol';
import { getUtcDate } from '@card-table/progression';
import { randomUUID } from 'node:crypto';
import { FONTS } from '../../src/pages/pageStyles';
import { createEmail, getAccount, readEmailedCode, requestCode } from '../accounts';
import { createVerifyRequest, grantPass } from '../purchases';
import { createRandomValue, TestClient } from '../TestClient';
import type { Sample, Samples } from './sample';
import {
  createAccountSample,
  createGuestSample,
  createLobby,
  createPublicSample,
  signInAccount,
} from './scenarios';

const PROFILE = { displayName: 'Camille', avatarId: 'owl' };

const HOUSE_RULE_SET = { gameId: 'hearts', name: 'Family rules', overrides: { matchLength: 50 } };

async function createSavedSetSample(caller: TestClient, body?: object): Promise<Sample> {
  const id = randomUUID();
  await caller.requestBody('POST', '/me/house-rule-sets', { id, ...HOUSE_RULE_SET });
  return { caller, params: [id], body };
}

const PUBLIC_SAMPLES: Samples = {
  'GET /health': createPublicSample(),
  'GET /ready': createPublicSample(),
  'GET /live': createPublicSample({ expectedStatus: 404 }),
  'GET /support': createPublicSample(),
  'GET /terms': createPublicSample(),
  'GET /privacy': createPublicSample(),
  'GET /.well-known/apple-app-site-association': createPublicSample(),
  'GET /.well-known/assetlinks.json': createPublicSample(),
  ...Object.fromEntries(FONTS.map(({ path }) => [`GET ${path}`, createPublicSample()])),
  'GET /join/:code': async (server) => ({
    params: [(await createLobby(server)).code],
    isPage: true,
  }),
  'GET /account/delete': createPublicSample(),
  'POST /account/delete': createPublicSample({ form: { email: createEmail() }, isPage: true }),
  'POST /account/delete/confirm': async (server) => {
    const { email } = await getAccount(await signInAccount(server));
    const body = new URLSearchParams({ email });
    await fetch(`${server.url}/account/delete`, { method: 'POST', body });
    const code = await readEmailedCode(server.url, email);
    return { form: { email, code, removePublishedGames: 'true' }, isPage: true };
  },
  // The fake store signs no notification. apple.test.ts and google.test.ts fuzz the real verifiers.
  'POST /store-notifications/apple': createPublicSample({
    body: { signedPayload: 'a.b.c' },
    expectedStatus: 401,
  }),
  'POST /store-notifications/google': createPublicSample({
    body: { message: { data: 'e30=', messageId: '1' } },
    expectedStatus: 401,
  }),
};

export const ACCOUNT_SAMPLES: Samples = {
  ...PUBLIC_SAMPLES,
  'POST /auth/guest': () =>
    Promise.resolve({ body: { deviceId: createRandomValue(), ...PROFILE } }),
  'POST /auth/code': createPublicSample({ body: { email: createEmail(), language: 'en' } }),
  'POST /auth/verify': async (server) => {
    const email = createEmail();
    const code = await requestCode(await TestClient.signIn(server), email);
    return { body: { email, code, deviceId: createRandomValue(), language: 'en' } };
  },
  'POST /auth/sign-out': createAccountSample(),
  'GET /me': createGuestSample(),
  'PATCH /me': createGuestSample({ body: { ...PROFILE, settings: { sounds: false } } }),
  'DELETE /me': createGuestSample({ query: { removePublishedGames: 'true' } }),
  'POST /me/push-token': createAccountSample({ body: { token: 'ExponentPushToken[phone]' } }),
  'GET /me/cosmetics': createGuestSample(),
  'PATCH /me/cosmetics': createGuestSample({
    body: { back: CARD_BACK_IDS[0], face: null, earnedIds: [] },
  }),
  'GET /me/house-rule-sets': createGuestSample(),
  'POST /me/house-rule-sets': createGuestSample({ body: { id: randomUUID(), ...HOUSE_RULE_SET } }),
  'PATCH /me/house-rule-sets/:id': async (server) =>
    createSavedSetSample(await TestClient.signIn(server), { name: 'Sunday rules' }),
  'DELETE /me/house-rule-sets/:id': async (server) =>
    createSavedSetSample(await TestClient.signIn(server)),
  'GET /entitlements': createGuestSample(),
  'GET /entitlements/stores': createGuestSample(),
  'POST /entitlements/verify': async (server) => ({
    caller: await TestClient.signIn(server),
    body: { ...createVerifyRequest(PASS_ITEM_ID), allowTransfer: false },
  }),
  'GET /me/statistics': async (server) => {
    const caller = await signInAccount(server);
    await grantPass(caller);
    return { caller, query: { mode: 'all' } };
  },
  'GET /leaderboards/:id': createAccountSample({
    params: ['hearts'],
    query: { scope: 'friends', offset: '0' },
  }),
  'GET /leaderboards/:id/me': createAccountSample({
    params: ['hearts'],
    query: { scope: 'global' },
  }),
  'POST /me/progress': async (server) => {
    const finishedAt = server.clock.now();
    const date = getUtcDate(finishedAt);
    const match = { matchId: 'first', gameId: 'hearts', outcome: 'win', opposition: 'easyBots' };
    const flags = { isOnline: false, isAssisted: false, isCustom: false };
    const events = [
      { kind: 'matchFinished', date, finishedAt, roundCount: 1, tally: {}, ...match, ...flags },
      { kind: 'chestOpened', date },
      { kind: 'rewardClaimed', date, questId: 'daily' },
    ];
    return { caller: await signInAccount(server), body: { timeZone: 'Europe/Paris', events } };
  },
};
