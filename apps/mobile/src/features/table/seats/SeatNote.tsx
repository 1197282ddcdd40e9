import { createRange, type SeatDescription } from '@card-table/engine';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, colors } from '../../../ui';
import { MessageText } from '../text/MessageText';

const HEART_SIZE = 11;
const NOTE_TEXT = {
  variant: 'caption',
  color: 'textOnMat',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.1,
} as const;

interface SeatNoteProps {
  seat: SeatDescription;
  /** Shown when the game gives neither a note nor lives. */
  defaultText: string;
}

/** A seat's standing: the game's note, its lives, or its score. */
export function SeatNote({ seat, defaultText }: SeatNoteProps): ReactNode {
  const { t } = useTranslation();
  const { note, lifeCount = 0 } = seat;
  if (!note && lifeCount === 0)
    return defaultText !== '' && <Text {...NOTE_TEXT}>{defaultText}</Text>;
  return (
    <View style={styles.line}>
      {lifeCount > 0 && (
        <View accessible aria-label={t('table.lives', { count: lifeCount })} style={styles.hearts}>
          {createRange(lifeCount).map((index) => (
            <Heart key={index} size={HEART_SIZE} color={colors.danger} fill={colors.danger} />
          ))}
        </View>
      )}
      {note && <MessageText message={note} {...NOTE_TEXT} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  hearts: { flexDirection: 'row', gap: 1, paddingVertical: 3 },
});
