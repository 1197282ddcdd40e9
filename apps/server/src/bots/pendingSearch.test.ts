import { getGame } from '@card-table/engine';
import { playPendingMoves } from '../../test/playMatch';
import { ServerFixture } from '../../test/ServerFixture';

const server = new ServerFixture();

test("a table accepts its players' moves while a Hard bot is searching", async () => {
  let finishSearches;
  const searchesFinished = new Promise((resolve) => (finishSearches = resolve));
  const searchMove = jest.fn(async ({ gameId, view }) => {
    await searchesFinished;
    return getGame(gameId).listLegalMoves(view)[0];
  });
  const botPool = { isSaturated: () => false, searchMove, close: async () => {} };
  await server.restart({ services: { botPool } });
  const { host } = await server.startMatch({ gameId: 'hearts', botLevel: 'hard' });
  const advance = server.advanceTime(0);

  await playPendingMoves([host]);

  const { view } = await host.getMatch();
  finishSearches();
  await advance;
  expect(searchMove).toHaveBeenCalled();
  expect(view.prompt.seatIndexes).toEqual([1, 2, 3]);
});
