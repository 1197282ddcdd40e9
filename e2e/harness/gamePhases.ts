// Finds the distinct decisions of a game in simulated solo matches, each at its most crowded.
import {
  EMPTY_SELECTION,
  createSeatView,
  getLastItem,
  listPendingSeats,
  sumBy,
  type Game,
  type Match,
  type Move,
  findInteraction,
} from '@card-table/engine';

import type { SavedMatch } from '../../apps/mobile/src/state/soloMatch';
import { simulateSoloMatch } from '../../apps/mobile/test/soloMatch';
import { listTestIds } from '../../packages/engine/test/listTestIds';
import type { ConfigSetup } from '../../packages/engine/test/simulateMatch';

export interface Phase {
  name: string;
  saved: SavedMatch;
  /** The taps that select the player's next move, short of playing it. */
  testIds: string[];
  densityScore: number;
}

const SEED_COUNT = 20;
const ROUND_COUNT = 2;
/** The obligations of card play look alike, so they count as one phase. */
const TRICK_CODE = /^(leadCard|playAnyCard|followSuit|must.*|noPoints.*)$/;
const UNSHOWN_ZONE = /^(hand|won|stock|discard|pile|aside)/;

function getZoneWeight(zoneId: string): number {
  if (zoneId === 'hand:0') return 1;
  if (zoneId.startsWith('played:')) return 4;
  return UNSHOWN_ZONE.test(zoneId) ? 0 : 2;
}

function measureDensity({ phase, round, results }: Match): number {
  if (phase === 'roundSummary') return getLastItem(results).items.length;
  return sumBy(
    Object.entries(round.zones),
    ([zoneId, cards = []]) => cards.length * getZoneWeight(zoneId),
  );
}

function describePhase(game: Game, saved: SavedMatch, move: Move): Phase {
  const { match } = saved;
  const densityScore = measureDensity(match);
  if (match.phase === 'roundSummary') return { name: 'summary', saved, testIds: [], densityScore };

  const view = createSeatView(match.round, 0);
  const interaction = findInteraction(game, view, move);
  const selection = interaction?.selection ?? EMPTY_SELECTION;
  const { question, instruction, buttons = [], pickers = [] } = game.describeTable(view, selection);
  const code = (question ?? instruction)?.code ?? 'play';
  const hasManyControls = buttons.length + pickers.length > 2;
  const hasTrickControls = TRICK_CODE.test(code) && buttons.length + pickers.length > 0;
  const name =
    code.replace(TRICK_CODE, 'play') + (hasManyControls || hasTrickControls ? '-choices' : '');
  return {
    name,
    saved,
    testIds: interaction ? listTestIds(interaction).slice(0, -1) : [],
    densityScore,
  };
}

function* listPlayerDecisions(game: Game, setup: ConfigSetup): Generator<Phase> {
  let previous: SavedMatch | null = null;
  for (const saved of simulateSoloMatch(game, setup)) {
    if (saved.match.round.roundIndex === ROUND_COUNT) return;
    if (previous && listPendingSeats(previous.match.prompt).join() === '0') {
      yield describePhase(game, previous, getLastItem(saved.moves).move);
    }
    previous = saved;
  }
}

export function findPhases(game: Game, setup: ConfigSetup): Phase[] {
  // The longest match has a summary between rounds even where the shortest is a single round.
  const options = { matchLength: getLastItem(game.optionValues.matchLength), ...setup.options };
  const phasesByName = new Map<string, Phase>();
  for (let seedNumber = 1; seedNumber <= SEED_COUNT; seedNumber += 1) {
    for (const phase of listPlayerDecisions(game, { ...setup, options, seedNumber })) {
      const bestScore = phasesByName.get(phase.name)?.densityScore ?? -1;
      if (phase.densityScore > bestScore) phasesByName.set(phase.name, phase);
    }
  }
  return [...phasesByName.values()];
}
