import { canSeatAct, getItem, type MatchView, type TableDescription } from '@card-table/engine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, colors, radii, spacing } from '../../../ui';
import { Bubble } from '../seats/Bubble';
import { getSeatRemark } from '../seats/Opponents';
import { SeatNote } from '../seats/SeatNote';
import { getDefaultNote } from '../seats/seatText';
import { TurnAvatar } from '../seats/TurnAvatar';
import type { TableState } from '../state/tableState';
import { useMessageContext } from '../text/MessageText';
import { getPlayerAvatarId } from '../text/playerNames';

const AVATAR_SIZE = 42;
const SMALL_AVATAR_SIZE = 32;

/** What the parts of the viewer's seat are drawn from. */
export interface OwnSeatProps {
  state: TableState;
  view: MatchView;
  description: TableDescription;
  activeSeatIndexes: number[];
}

export function isViewerActive({ view, activeSeatIndexes }: OwnSeatProps): boolean {
  return activeSeatIndexes.length > 0 && canSeatAct(view.prompt, view.round.seatIndex);
}

export function OwnAvatar(props: OwnSeatProps & { isSmall?: boolean }): ReactNode {
  const { players, seatIndex } = useMessageContext();
  const isActive = isViewerActive(props);
  return (
    <TurnAvatar
      avatarId={getPlayerAvatarId(getItem(players, seatIndex))}
      size={props.isSmall ? SMALL_AVATAR_SIZE : AVATAR_SIZE}
      isActive={isActive}
      isDealer={
        props.description.showsDealer === true && props.view.round.dealerIndex === seatIndex
      }
      timer={isActive ? props.state.scene.timer : null}
    />
  );
}

/** The viewer's score, role or lives. Beside another player's name, it needs `isNamed`. */
export function OwnNote({
  view,
  description,
  isNamed,
}: OwnSeatProps & { isNamed?: boolean }): ReactNode {
  const { t, seatIndex } = useMessageContext();
  const seat = getItem(description.seats, seatIndex);
  const defaultText = getDefaultNote(t, view, seatIndex);
  if (!seat.note && !seat.lifeCount && defaultText === '') return null;
  return (
    <View style={styles.note}>
      {isNamed && (
        <Text variant="captionStrong" maxFontSizeMultiplier={1.1}>
          {t('table.you')}
        </Text>
      )}
      <SeatNote seat={seat} defaultText={defaultText} />
    </View>
  );
}

export function OwnBubble({ state, description }: OwnSeatProps): ReactNode {
  const { seatIndex } = useMessageContext();
  const remark = getSeatRemark(state.remarks, description, seatIndex);
  return remark && <Bubble remark={remark} />;
}

const styles = StyleSheet.create({
  note: {
    maxWidth: '100%',
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.tintDark,
  },
});
