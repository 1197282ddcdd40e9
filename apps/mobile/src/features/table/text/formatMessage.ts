import { getRank, HIDDEN_CARD, type CardSuit, type Game, type Message } from '@card-table/engine';
import type { TFunction } from 'i18next';

import { getLanguage } from '../../../i18n';
import {
  getCardName,
  getPluralRankName,
  getRankArticles,
  getRankName,
  getSuitName,
} from '../../../ui';
import type { TablePlayer } from '../tableSession';
import { getPlayerName } from './playerNames';

export interface MessageContext {
  t: TFunction;
  game: Game;
  players: readonly TablePlayer[];
  seatIndex: number;
}

/** Marks where the suit's symbol goes: U+FFFC, the object replacement character. */
export const SUIT_ICON_MARKER = '\uFFFC';

const MIN_GROUPED_NUMBER = 1000;

export function formatSignedNumber(value: number): string {
  return value > 0 ? `+${formatNumber(value)}` : formatNumber(value);
}

/** Uses the minus sign, which lines up with the plus sign and the digits. */
export function formatNumber(value: number): string {
  // Intl is slow on Hermes, and small integers are the same in every language of the app.
  const isPlain = Number.isInteger(value) && Math.abs(value) < MIN_GROUPED_NUMBER;
  const text = isPlain ? String(value) : value.toLocaleString(getLanguage());
  return text.replace('-', '−');
}

function formatSeat(context: MessageContext, seatIndex: number | undefined): string {
  if (seatIndex === undefined) return '';
  const { t, players } = context;
  return seatIndex === context.seatIndex
    ? t('table.youInSentence')
    : getPlayerName(t, players, seatIndex);
}

function formatSuit({ t, game }: MessageContext, suit: CardSuit | undefined): string {
  return suit && suit !== 'none' ? getSuitName(t, suit, game.catalog.deckStyle) : '';
}

function getRankValues({ t, game }: MessageContext, { rank }: Message): object {
  if (rank === undefined) return {};
  const { deckStyle } = game.catalog;
  return {
    rank: getRankName(t, rank, deckStyle),
    ranks: getPluralRankName(t, rank, deckStyle),
    article: getRankArticles(t, rank, deckStyle),
  };
}

function getCardValues({ t, game }: MessageContext, { card }: Message): object {
  if (card === undefined) return {};
  const { deckStyle } = game.catalog;
  const name = getCardName(t, card, deckStyle);
  if (card === HIDDEN_CARD) return { card: name };
  return { card: name, article: getRankArticles(t, getRank(card), deckStyle) };
}

/** Selects the variant of a message that addresses the viewer, whose verbs differ. */
function getViewerVariant(context: MessageContext, message: Message): string | undefined {
  if (message.seatIndex === context.seatIndex) return 'self';
  return message.otherSeatIndex === context.seatIndex ? 'otherSelf' : undefined;
}

function translateCode(context: MessageContext, message: Message, suitIcon: string): string {
  const { t, game } = context;
  const { code, seatIndex, value = 0, total = 0, term } = message;
  return t([`games.${game.id}.messages.${code}`, `messages.${code}`], {
    context: getViewerVariant(context, message),
    count: message.count,
    replace: {
      ...getRankValues(context, message),
      ...getCardValues(context, message),
      count: message.count,
      player: formatSeat(context, seatIndex),
      otherPlayer: formatSeat(context, message.otherSeatIndex),
      suit: formatSuit(context, message.suit),
      suitIcon,
      value: formatNumber(value),
      signedValue: formatSignedNumber(value),
      total: formatNumber(total),
      term:
        term === undefined
          ? ''
          : translateCode(context, { ...message, code: term, term: undefined }, suitIcon),
    },
  });
}

function capitalize(context: MessageContext, text: string): string {
  const startsWithName = context.players.some(
    ({ profile }) => profile !== null && text.startsWith(profile.displayName),
  );
  return startsWithName ? text : text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the text to draw, with `SUIT_ICON_MARKER` where the suit's symbol goes. */
export function formatMessage(context: MessageContext, message: Message): string {
  return capitalize(context, translateCode(context, message, SUIT_ICON_MARKER));
}

/** Returns the text for a screen reader, with the suit and the cards named. */
export function formatSpokenMessage(context: MessageContext, message: Message): string {
  const suitName = formatSuit(context, message.suit);
  const drawnText = translateCode(context, message, SUIT_ICON_MARKER);
  const spokenIcon = drawnText.includes(suitName) ? '' : suitName;
  const text = drawnText.replace(SUIT_ICON_MARKER, spokenIcon).trim();
  const cardNames = (message.cards ?? []).map((card) =>
    getCardName(context.t, card, context.game.catalog.deckStyle),
  );
  return [capitalize(context, text), ...cardNames].join(', ');
}
