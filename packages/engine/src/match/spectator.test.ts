import { createTestConfig, simulateMatch } from '../../test/simulateMatch';
import { HIDDEN_CARD } from '../cards/card';
import { GAMES } from '../games/registry';
import { KNOWN_BY_EVERYONE } from '../round/knowledge';
import { listSeats } from '../round/seats';
import { getSeatHand } from '../round/zones';
import { describeOpenTable, describeSpectatorTable } from '../table/describeSpectatorTable';
import { createPublicView, createSpectatorView } from './matchView';
import { createOpenView } from './openView';
import { restoreMatch } from './replayMatch';
import { buildTimeline } from './timeline';

function finishTimeline(record) {
  const builder = buildTimeline(record);
  let step = builder.next();
  while (!step.done) step = builder.next();
  return step.value;
}

test('a record with an illegal move has no timeline', () => {
  const moves = [{ seatIndex: 0, move: { action: 'play', cards: ['JK1'] } }];

  expect(finishTimeline({ config: createTestConfig(GAMES[0]), moves })).toBeNull();
});

const sortHands = (round) => listSeats(round).map((seat) => [...getSeatHand(round, seat)].sort());

describe.each(GAMES.map((game) => [game.id, game]))('%s', (_id, game) => {
  const config = createTestConfig(game);
  const steps = [...simulateMatch(config)];
  const matches = steps.map((step) => step.match);
  const record = { config, moves: steps.map(({ seatIndex, move }) => ({ seatIndex, move })) };

  test("a spectator's table names only public cards", () => {
    const leakedCards = matches.flatMap((match) => {
      const { round } = createSpectatorView(createPublicView(match), config.rules);
      const text = JSON.stringify([round.zones, describeSpectatorTable(game, round).hand]);
      return Object.values(match.round.zones)
        .flat()
        .filter((card) => match.round.knownBy[card] !== KNOWN_BY_EVERYONE)
        .filter((card) => card !== HIDDEN_CARD && text.includes(`"${card}"`));
    });

    expect(leakedCards).toEqual([]);
  });

  test('an open view shows every hand whole', () => {
    const shownHands = matches.map((match) => sortHands(createOpenView(match).round));

    expect(shownHands).toEqual(matches.map((match) => sortHands(match.round)));
  });

  test('an open table offers no move', () => {
    const areas = matches.flatMap(
      (match) => describeOpenTable(game, createOpenView(match).round).areas,
    );

    expect(areas.filter((area) => area.move || area.cardMoves?.length)).toEqual([]);
  });

  test("the timeline's last step restores the finished match", () => {
    const { stepSeqs, checkpoints } = finishTimeline(record);

    expect(restoreMatch(record, stepSeqs.at(-1), checkpoints)).toEqual(matches.at(-1));
  });
});
