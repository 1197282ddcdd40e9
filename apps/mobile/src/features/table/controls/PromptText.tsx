import type { Message } from '@card-table/engine';
import type { ReactNode } from 'react';

import { Text } from '../../../ui';
import type { MessageContext } from '../text/formatMessage';
import { MessageText, useMessageContext } from '../text/MessageText';
import { getPlayerName } from '../text/playerNames';
import { isViewerActive, type OwnSeatProps } from './OwnSeat';

/** Says whose move it is. Null while cards are moving and nobody is asked yet. */
export function getPromptTitle({ t, players }: MessageContext, props: OwnSeatProps): string | null {
  const { view, activeSeatIndexes } = props;
  const [firstIndex] = activeSeatIndexes;
  if (firstIndex === undefined) return null;
  const isTurn = view.prompt?.kind === 'turn';
  if (view.phase === 'playing' && isViewerActive(props)) {
    return t(isTurn ? 'table.yourTurn' : 'table.yourMove');
  }
  const name = getPlayerName(t, players, firstIndex);
  if (isTurn) return t('table.playerTurn', { name });
  return t('table.waiting', { name, count: activeSeatIndexes.length });
}

/** The game's question, or else whose move it is. */
export function PromptTitle(
  props: OwnSeatProps & { variant: 'heading' | 'captionStrong' },
): ReactNode {
  const title = getPromptTitle(useMessageContext(), props);
  const { description, variant } = props;
  if (description.question) return <MessageText message={description.question} variant={variant} />;
  if (title === null) return null;
  return (
    <Text
      variant={variant}
      color={isViewerActive(props) ? 'accent' : 'textPrimary'}
      numberOfLines={2}
    >
      {title}
    </Text>
  );
}

export function PromptDetail({ message }: { message: Message | undefined }): ReactNode {
  return message && <MessageText message={message} variant="caption" color="textOnMat" />;
}
