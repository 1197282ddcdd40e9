import { HIDDEN_CARD, repeatItem } from '@card-table/engine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardFan, spacing } from '../../ui';
import type { Designs } from './useDesigns';

const BACKS = repeatItem(HIDDEN_CARD, 2);
const FACES = ['10D', 'KS', 'QH'];

interface TablePreviewProps {
  designs: Designs;
  cardWidth: number;
}

/** A fan of backs beside a fan of faces, about four card widths wide. */
export function TablePreview({ designs, cardWidth }: TablePreviewProps): ReactNode {
  return (
    <View aria-hidden style={styles.row}>
      <CardFan cards={BACKS} backId={designs.back} cardWidth={cardWidth} stepRatio={0.36} />
      <CardFan cards={FACES} faceId={designs.face} cardWidth={cardWidth} stepRatio={0.48} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xxl },
});
