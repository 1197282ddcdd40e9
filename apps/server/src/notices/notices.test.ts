import { CommunityFixture, listNotices } from '../../test/CommunityFixture';
import { createDraft } from '../../test/customGames';
import { makeFriends } from '../../test/friends';

const server = new CommunityFixture();

async function receiveNotice() {
  const { author } = await server.createPublishedGame();
  const [notice] = await listNotices(author);
  return { author, noticeId: notice.id };
}

test('the recipient marks a notice as read', async () => {
  const { author, noticeId } = await receiveNotice();

  await author.requestBody('POST', '/inbox/notices/read', { noticeIds: [noticeId] });

  expect(await listNotices(author)).toMatchObject([{ kind: 'gameApproved', isRead: true }]);
});

test('only the recipient deletes a notice', async () => {
  const { author, noticeId } = await receiveNotice();
  const countAfterDeletion = async (client) => {
    await client.requestBody('DELETE', `/inbox/notices/${noticeId}`);
    return (await listNotices(author)).length;
  };

  expect([await countAfterDeletion(server.moderator), await countAfterDeletion(author)]).toEqual([
    1, 0,
  ]);
});

test('an invite to a custom game carries its name', async () => {
  const host = await server.signInAccount();
  await makeFriends(host, server.moderator);
  await host.createTable({ gameId: 'briscola', customGameId: (await createDraft(host)).id });

  await host.post('invites', { userId: server.moderator.user.id });

  const { invites } = await server.moderator.requestBody('GET', '/inbox');
  expect(invites).toMatchObject([{ gameId: 'briscola', customGameName: 'Lucky Sevens' }]);
});
