import { createRange, type SeatDescription } from '@card-table/engine';
import { dequal } from 'dequal/lite';
import Heart from 'lucide-react-native/icons/heart';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, colors } from '../../../ui';
import { MessageText } from '../text/MessageText';

const HEART_SIZE = 11;
const NARROW_HEART_SIZE = 9;
const NOTE_TEXT = {
  variant: 'caption',
  color: 'textOnMat',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.1,
} as const;

export const NARROW_SEAT_TEXT = {
  allowFontScaling: false,
  style: { flexShrink: 1, maxWidth: '100%', fontSize: 11 },
} as const;

interface SeatNoteProps {
  seat: SeatDescription;
  /** Shown when the game gives neither a note nor lives. */
  defaultText: string;
  isNarrow?: boolean;
}

const Life = memo(function Life({ size }: { size: number }): ReactNode {
  return <Heart size={size} color={colors.danger} fill={colors.danger} />;
});

function SeatNoteView({ seat, defaultText, isNarrow }: SeatNoteProps): ReactNode {
  const { t } = useTranslation();
  const { note, lifeCount = 0 } = seat;
  const textProps = { ...NOTE_TEXT, ...(isNarrow && NARROW_SEAT_TEXT) };
  if (!note && lifeCount === 0)
    return defaultText !== '' && <Text {...textProps}>{defaultText}</Text>;
  return (
    <View style={styles.line}>
      {lifeCount > 0 && (
        <View accessible aria-label={t('table.lives', { count: lifeCount })} style={styles.hearts}>
          {createRange(lifeCount).map((index) => (
            <Life key={index} size={isNarrow ? NARROW_HEART_SIZE : HEART_SIZE} />
          ))}
        </View>
      )}
      {note && <MessageText message={note} adjustsFontSizeToFit {...textProps} />}
    </View>
  );
}

/** A seat's standing: the game's note, its lives, or its score. */
export const SeatNote = memo(SeatNoteView, dequal);

const styles = StyleSheet.create({
  line: { flexShrink: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  hearts: { flexDirection: 'row', gap: 1, paddingVertical: 3 },
});
