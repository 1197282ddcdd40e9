import { getItem, getSideIndex } from '@card-table/engine';
import type { Seat } from '@card-table/protocol';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, colors, Panel, sizes, Text, Touchable } from '../../ui';
import type { TableControls } from '../lobby/lobby';
import { getSeatPosition, seatRowStyle } from '../lobby/SeatIdentity';
import { getBotName } from '../table';
import { formatNumber } from '../table/text/formatMessage';

const AVATAR_SIZE = 40;

interface BotSeatChoiceProps {
  controls: TableControls;
  botSeats: Seat[];
  /** By side. */
  scores: number[];
  selectedIndex: number;
  onSelect: (seatIndex: number) => void;
}

export function BotSeatChoice(props: BotSeatChoiceProps): ReactNode {
  const { controls, botSeats, scores, selectedIndex, onSelect } = props;
  const { t } = useTranslation();
  return (
    <Panel title={t('gameNight.waiting.botSeats')}>
      {botSeats.map((seat) => {
        const name = getBotName(t, seat.index);
        const isSelected = seat.index === selectedIndex;
        const Icon = isSelected ? CircleCheck : Circle;
        const detail = t('gameNight.waiting.botDetail', {
          position: getSeatPosition(t, controls, seat),
          score: formatNumber(getItem(scores, getSideIndex(seat.index, scores.length))),
        });
        return (
          <Touchable
            key={seat.index}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={name}
            accessibilityHint={detail}
            style={seatRowStyle}
            onPress={() => onSelect(seat.index)}
          >
            <Avatar avatarId="robot" size={AVATAR_SIZE} />
            <View style={styles.labels}>
              <Text variant="bodyStrong">{name}</Text>
              <Text variant="caption" color="textMuted">
                {detail}
              </Text>
            </View>
            <Icon size={sizes.icon} color={isSelected ? colors.accent : colors.textMuted} />
          </Touchable>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1 },
});
