import { createEmail } from '../../test/accounts';
import { CommunityFixture, listNotices, listOwnGames } from '../../test/CommunityFixture';
import {
  createDraft,
  searchCommunity,
  sendDecision,
  sendReport,
  submitGame,
} from '../../test/customGames';
import { FakeNotifier } from '../../test/fakeNotifier';
import { runModeratorCommand } from './moderatorCommand';

const notifier = new FakeNotifier();
const server = new CommunityFixture({ services: { notifier } });

async function listQueue(queueId) {
  return (await server.moderator.requestBody('GET', `/moderation/${queueId}`)).entries;
}

function runCommand(...commandArguments) {
  return runModeratorCommand(server.databaseUrl, commandArguments);
}

describe('the moderator role', () => {
  test('is required for every queue and decision', async () => {
    const { author, game } = await server.createPendingGame();
    const account = await server.signInAccount();

    const responses = await Promise.all([
      author.request('GET', '/moderation/reviews'),
      account.request('GET', '/moderation/player-reports'),
      account.request('GET', `/moderation/games/${game.id}?version=1`),
      account.request('POST', `/moderation/players/${author.user.id}/hide`),
      sendDecision(account, game, 'approve'),
    ]);

    expect(responses.map(({ body }) => body.error.code)).toEqual(Array(5).fill('notModerator'));
  });

  test('is granted by the command, with immediate effect', async () => {
    const email = createEmail();
    const account = await server.signInAccount({}, email);

    await runCommand('grant', ` ${email.toUpperCase()} `);

    expect((await account.request('GET', '/moderation/reviews')).status).toBe(200);
  });

  test('is revoked by the command, with immediate effect', async () => {
    const email = createEmail();
    const account = await server.signInAccount({}, email);
    await runCommand('grant', email);
    await account.requestBody('GET', '/moderation/reviews');

    await runCommand('revoke', email);

    expect((await account.request('GET', '/moderation/reviews')).status).toBe(403);
  });

  test('is not granted to an address without an account', async () => {
    await expect(runCommand('grant', 'nobody@example.com')).rejects.toThrow(
      'No account has the email nobody@example.com',
    );
  });
});

describe('the review queue', () => {
  test('lists the submitted games, oldest first', async () => {
    await server.createDraft({ name: 'Unsubmitted' });
    await server.createPendingGame({ name: 'First' });
    server.clock.skip(1);
    await server.createPendingGame({ name: 'Second' });

    expect((await listQueue('reviews')).map(({ game }) => game.name)).toEqual(['First', 'Second']);
  });

  test('does not open a draft', async () => {
    const { game } = await server.createDraft();

    const { status } = await server.moderator.request(
      'GET',
      `/moderation/games/${game.id}?version=1`,
    );

    expect(status).toBe(404);
  });

  test('does not let a moderator approve their own game', async () => {
    const game = await submitGame(server.moderator, await createDraft(server.moderator));

    const { body } = await sendDecision(server.moderator, game, 'approve');

    expect(body.error.code).toBe('ownContent');
  });

  test('takes one of two concurrent decisions', async () => {
    const { game } = await server.createPendingGame();

    const responses = await Promise.all([
      sendDecision(server.moderator, game, 'approve'),
      sendDecision(server.moderator, game, 'reject', 'No.'),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  test('refuses a rejection with a blank reason', async () => {
    const { game } = await server.createPendingGame();

    const { body } = await sendDecision(server.moderator, game, 'reject', ' \u0000 ');

    expect(body.error).toMatchObject({ code: 'invalidRequest', params: { field: 'reason' } });
  });
});

describe('a decision', () => {
  async function rejectGame() {
    const { author, game } = await server.createPendingGame();
    await sendDecision(server.moderator, game, 'reject', 'Too plain.');
    return author;
  }

  async function approveGameOf(author) {
    const game = await submitGame(author, await createDraft(author));
    await sendDecision(server.moderator, game, 'approve');
    await server.receiveEvents();
  }

  test('to reject gives the author the reason in My games', async () => {
    const author = await rejectGame();

    expect(await listOwnGames(author)).toMatchObject([
      { status: 'rejected', rejectReason: 'Too plain.' },
    ]);
  });

  test('to reject gives the author the reason in the inbox', async () => {
    const author = await rejectGame();

    expect(await listNotices(author)).toMatchObject([
      { kind: 'gameRejected', name: 'Lucky Sevens', reason: 'Too plain.', isRead: false },
    ]);
  });

  test('reaches the author as a live event', async () => {
    const author = await server.signInAccount();
    await author.openSocket();

    await approveGameOf(author);

    expect(author.socket.listMessages('notice')).toEqual([
      { type: 'notice', kind: 'gameApproved', name: 'Lucky Sevens' },
    ]);
  });

  test('reaches the author by push', async () => {
    const author = await server.signInAccount();
    const token = 'ExponentPushToken[author]';
    await author.requestBody('POST', '/me/push-token', { token });

    await approveGameOf(author);

    expect(notifier.messages).toMatchObject([
      { to: token, title: 'Your game is published', body: 'Lucky Sevens' },
    ]);
  });

  test('is logged with its moderator', async () => {
    const { game } = await server.createPendingGame();
    const { account } = await server.moderator.requestBody('GET', '/me');

    await sendDecision(server.moderator, game, 'reject', 'Too plain.');

    expect(JSON.parse((await runCommand('log')).at(-1))).toMatchObject({
      moderator: account.email,
      action: 'rejectGame',
      gameId: game.id,
      reason: 'Too plain.',
    });
  });
});

describe('a reported game', () => {
  test('is queued once, with its reports', async () => {
    const { game } = await server.createPublishedGame();
    await sendReport(await server.signIn(), game);
    server.clock.skip(1);
    await sendReport(await server.signIn(), game, { reason: 'broken', note: 'Never ends' });

    expect(await listQueue('game-reports')).toMatchObject([
      {
        reportCount: 2,
        reports: [{ reason: 'broken', note: 'Never ends' }, { reason: 'offensive' }],
      },
    ]);
  });

  test('moves to the hidden games on Hide', async () => {
    const { game } = await server.createPublishedGame();
    await sendReport(await server.signIn(), game);

    await sendDecision(server.moderator, game, 'hide');

    expect(await listQueue('game-reports')).toEqual([]);
    expect(await listQueue('hidden-games')).toMatchObject([{ game: { id: game.id } }]);
  });

  test('returns on Restore', async () => {
    const { author, game } = await server.createPublishedGame();
    await sendDecision(server.moderator, game, 'hide');

    await sendDecision(server.moderator, game, 'restore');

    expect(await searchCommunity(author)).toHaveLength(1);
  });

  test('returns when the reports that hid it are dismissed', async () => {
    const { author, game } = await server.createPublishedGame();
    const reporters = [server.moderator, await server.signIn(), await server.signInAccount()];
    for (const reporter of reporters) await sendReport(reporter, game);
    expect(await searchCommunity(author)).toEqual([]);

    await sendDecision(server.moderator, game, 'dismiss');

    expect(await searchCommunity(author)).toHaveLength(1);
  });
});

describe('a reported player', () => {
  async function decideOnReport(decision) {
    const [reporter, player] = [
      await server.signIn(),
      await server.signIn({ displayName: 'Rude One' }),
    ];
    await player.join(await reporter.createTable({ gameId: 'war' }));
    const report = { userId: player.user.id, reason: 'offensiveName' };
    await reporter.requestBody('POST', '/player-reports', report);
    const [entry] = await listQueue('player-reports');
    await server.moderator.requestBody(
      'POST',
      `/moderation/players/${entry.player.id}/${decision}`,
    );
    return { reporter, player };
  }

  test('loses the name on Hide, also at their table', async () => {
    const { reporter } = await decideOnReport('hide');

    expect((await reporter.getState()).table.seats[1].player.displayName).toMatch(/^Guest \d{4}$/);
  });

  test('is told about Hide', async () => {
    const { player } = await decideOnReport('hide');

    expect(await listNotices(player)).toMatchObject([{ kind: 'nameReset', name: 'Rude One' }]);
  });

  test('cannot take a hidden name again', async () => {
    const { player } = await decideOnReport('hide');

    const { body } = await player.request('PATCH', '/me', { displayName: 'RÛDE-one' });

    expect(body.error.code).toBe('nameNotAllowed');
  });

  test('keeps the name on Dismiss, and leaves the queue', async () => {
    const { player } = await decideOnReport('dismiss');

    expect((await player.requestBody('GET', '/me')).user.displayName).toBe('Rude One');
    expect(await listQueue('player-reports')).toEqual([]);
  });
});
