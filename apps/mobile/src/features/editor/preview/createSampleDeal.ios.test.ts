import { GAMES, getGame } from '@card-table/engine';

import { createSampleDeal } from './createSampleDeal';

test.each(GAMES.map(({ id }) => id))('the sample deal of %s accounts for every card', (gameId) => {
  const game = getGame(gameId);

  const deal = createSampleDeal(game, game.defaultRules, game.defaultRules.seatCounts[0], 1);

  const counts = [deal.hand.length, deal.faceUpCards.length, deal.faceDownCount];
  const cardCount = [...counts, ...deal.opponentCardCounts].reduce((sum, count) => sum + count);
  expect(cardCount).toBe(deal.deckSize);
});
