import type { LivesState } from '../../mechanics/lives';
import type { Message } from '../../round/message';
import type { Round, SeatView } from '../../round/round';
import type { ZoneId } from '../../round/zones';
import type { ThirtyOneOptions } from './rules';

export interface ThirtyOneState extends LivesState {
  /** True until the dealer has kept their hand or taken the spare one. */
  isDealerChoosing: boolean;
  currentSeatIndex: number;
  /** The seats that have passed since the table cards last changed or a seat knocked. */
  passedSeatIndexes: number[];
  knockerIndex: number | null;
  turnCount: number;
  caption: Message | null;
}

export type ThirtyOneRound = Round<ThirtyOneState, ThirtyOneOptions, null>;
export type ThirtyOneView = SeatView<ThirtyOneState, ThirtyOneOptions, null>;

/** The spare hand, which is face down until the dealer has chosen. */
export const TABLE_ZONE: ZoneId = 'table';
