import type { Card, CardSuit, Rank } from '../cards/card';

/**
 * Text for a player, as data. The app looks `code` up in the game's text, then in the text that
 * all games share, and fills in the other fields. docs/adding-a-game.md lists the placeholders.
 */
export interface Message {
  code: string;
  seatIndex?: number;
  otherSeatIndex?: number;
  suit?: CardSuit;
  rank?: Rank;
  card?: Card;
  /** Drawn as small cards beside the text. */
  cards?: Card[];
  /** Selects the plural form. */
  count?: number;
  value?: number;
  total?: number;
  /** The code of another message to embed, such as the name of a contract. */
  term?: string;
}

/** Why a move is illegal. */
export type MoveRejection = Message;
