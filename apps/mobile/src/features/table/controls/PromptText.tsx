import type { Message } from '@card-table/engine';
import type { ReactNode } from 'react';

import { Text, type TextProps } from '../../../ui';
import type { MessageContext } from '../text/formatMessage';
import { MessageText, useMessageContext } from '../text/MessageText';
import { getPlayerName } from '../text/playerNames';
import { isViewerActive, type OwnSeatProps } from './OwnSeat';

/** Says whose move it is. Null while cards are moving and nobody is asked yet. */
export function getPromptTitle({ t, players }: MessageContext, props: OwnSeatProps): string | null {
  const { view, activeSeatIndexes } = props;
  const isTurn = view.prompt?.kind === 'turn';
  if (view.phase === 'playing' && isViewerActive(props)) {
    return t(isTurn ? 'table.yourTurn' : 'table.yourMove');
  }
  const otherIndexes = activeSeatIndexes.filter((index) => index !== view.round.seatIndex);
  const [firstIndex] = otherIndexes;
  if (firstIndex === undefined) return null;
  const name = getPlayerName(t, players, firstIndex);
  if (isTurn) return t('table.playerTurn', { name });
  return t('table.waiting', { name, count: otherIndexes.length });
}

type TextSize = Required<Pick<TextProps, 'variant' | 'maxFontSizeMultiplier'>>;

/** The game's question, or else whose move it is. */
export function PromptTitle(props: OwnSeatProps & TextSize): ReactNode {
  const title = getPromptTitle(useMessageContext(), props);
  const { description, variant, maxFontSizeMultiplier } = props;
  const size = { variant, maxFontSizeMultiplier };
  if (description.question) return <MessageText message={description.question} {...size} />;
  if (title === null) return null;
  return (
    <Text
      {...size}
      color={isViewerActive(props) ? 'accentOnMat' : 'textPrimary'}
      numberOfLines={2}
      style={{ flexShrink: 1 }}
    >
      {title}
    </Text>
  );
}

interface PromptDetailProps {
  message: Message | undefined;
  maxFontSizeMultiplier: number;
}

export function PromptDetail({ message, ...size }: PromptDetailProps): ReactNode {
  return message && <MessageText message={message} variant="caption" color="textOnMat" {...size} />;
}
