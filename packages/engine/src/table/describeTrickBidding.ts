import { createRange } from '../collections/arrays';
import { createTrickBidMove } from '../mechanics/trickBidding';
import type { Message } from '../round/message';
import type { Selection, TableDescription } from './tableDescription';

interface TrickBidChoices {
  maxBid: number;
  /** Selected until the player picks another. */
  suggestedBid: number;
  /** The name of a bid of 0, in a game where it has one. */
  zeroLabel?: Message;
}

/** Describes a row of bids, and the button that makes the selected one. */
export function describeTrickBidControls(
  selection: Selection,
  { maxBid, suggestedBid, zeroLabel }: TrickBidChoices,
): Pick<TableDescription, 'question' | 'pickers' | 'buttons'> {
  const values = createRange(maxBid + 1);
  const selectedValue = values.find((value) => value === selection.choices.bid) ?? suggestedBid;
  const choices = values.map((value) => ({
    value,
    label: value === 0 && zeroLabel ? zeroLabel : { code: 'number', value },
  }));
  const label =
    selectedValue === 0 && zeroLabel
      ? { code: 'bidByName', term: zeroLabel.code }
      : { code: 'bidTricks', count: selectedValue };
  return {
    question: { code: 'howManyTricks' },
    pickers: [{ id: 'bid', choices, selectedValue }],
    buttons: [{ label, move: createTrickBidMove(selectedValue), isPrimary: true }],
  };
}
