import { MAX_SUBMISSION_BYTES } from '@card-table/protocol';
import { randomUUID } from 'node:crypto';
import { createDraft, sendDraft, sendSubmission, SHORT_RULES } from '../../test/customGames';
import { createInProcessRulesPool } from '../../test/inProcessRulesPool';
import { playPendingMoves } from '../../test/playMatch';
import { ServerFixture } from '../../test/ServerFixture';
import { createThreadedRulesPool } from '../../test/threadedRulesPool';

// Unlike the other files, this one runs the checks in the real worker thread.
const server = new ServerFixture();

const NESTING_DEPTH = 7_000;
const NESTED_JSON = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);

function createRules(baseGameId, overrides) {
  return { baseGameId, options: {}, overrides };
}

describe('a hostile rule set', () => {
  test.each([
    ['a huge deck', createRules('hearts', { copyCount: 1e9 }), 'outOfRange'],
    ['a huge target', createRules('hearts', { targetScore: 1e12 }), 'outOfRange'],
    [
      'an unreachable target',
      createRules('ohHell', { targetScore: 10_000, roundCount: null }),
      'targetUnreachable',
    ],
    ['an unknown base', createRules('constructor', {}), 'unknownBaseGame'],
  ])('with %s is refused without a simulation', async (_title, rules, expectedCode) => {
    const { body } = await sendDraft(await server.signIn(), { rules });

    expect(body.error).toMatchObject({
      code: 'invalidCustomRules',
      params: { errors: [{ code: expectedCode }] },
    });
  });

  test('with deep nesting is refused by its shape', async () => {
    const rules = createRules('hearts', { ranks: 'NESTED' });
    const draft = JSON.stringify({ id: randomUUID(), name: 'Deep', rules });
    const author = await server.signIn();

    const { body } = await author.request(
      'POST',
      '/me/games',
      draft.replace('"NESTED"', NESTED_JSON),
    );

    expect(body.error).toMatchObject({
      code: 'invalidRequest',
      params: { field: 'rules.overrides.ranks.0' },
    });
  });

  test('that outlasts the time limit is refused', async () => {
    await server.restart({ services: { rulesPool: createInProcessRulesPool(0) } });
    const author = await server.signIn();

    const { body } = await sendSubmission(author, await createDraft(author));

    expect(body.error.code).toBe('rulesTooSlow');
  });
});

test('a check that exceeds maxWaitMs is refused with serverBusy', async () => {
  const pool = createThreadedRulesPool(0);

  const error = await pool.checkRules({ customRules: SHORT_RULES }).catch((reason) => reason);
  await pool.close();

  expect(error.detail.code).toBe('serverBusy');
});

describe('a hostile submission', () => {
  test('is refused by its size', async () => {
    const author = await server.signIn();
    const { id } = await createDraft(author);
    const body = ' '.repeat(MAX_SUBMISSION_BYTES + 1);

    const response = await author.request('POST', `/me/games/${id}/submit`, body);

    expect(response.body.error.code).toBe('payloadTooLarge');
  });

  test('is refused in the worker thread while another table plays on', async () => {
    const { host, guest } = await server.startMatch();
    const author = await server.signIn();
    const game = await createDraft(author, { rules: SHORT_RULES });
    const longLog = Array(20_000).fill({ seatIndex: 0, move: { action: 'pass', cards: [] } });
    const testMatch = {
      rulesHash: 'other',
      seatCount: 2,
      seed: '7'.repeat(64),
      nonces: [],
      moves: longLog,
    };
    const events = [];

    const refusal = sendSubmission(author, game, testMatch).then(({ body }) =>
      events.push(body.error.code),
    );
    await playPendingMoves([host, guest]);
    events.push(`seq ${(await host.getMatch()).seq}`);
    await refusal;

    expect(events).toEqual(['seq 2', 'testMatchRequired']);
  });

  test('counts toward a rate limit', async () => {
    await server.restart({ variables: { RULES_CHECKS_PER_HOUR: '1' } });
    const author = await server.signIn();
    const path = `/me/games/${randomUUID()}/submit`;
    await author.request('POST', path);

    expect((await author.request('POST', path)).body.error.code).toBe('rateLimited');
  });
});
