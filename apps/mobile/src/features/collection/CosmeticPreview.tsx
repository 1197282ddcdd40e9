import { getCosmetic } from '@card-table/progression';
import type { CosmeticId } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_ASPECT_RATIO, CardBack, CardFan, colors, Mat } from '../../ui';

// Fractions of the preview's size.
const FAN_CARD_WIDTH = 0.58;
const MAT_RADIUS = 0.16;

/** A motif shows as it would on a mat of this width. */
const MOTIF_WIDTH = 400;
const FAN_CARDS = ['KS', 'QH'];
const FAN_STEP_RATIO = 0.45;

interface CosmeticPreviewProps {
  cosmeticId: CosmeticId;
  /** The width and the height. */
  size: number;
}

function PreviewContent({ cosmeticId, size }: CosmeticPreviewProps): ReactNode {
  const cosmetic = getCosmetic(cosmeticId);
  switch (cosmetic.type) {
    case 'back':
      return <CardBack backId={cosmetic.designId} width={size * CARD_ASPECT_RATIO} />;
    case 'face':
      return (
        <CardFan
          cards={FAN_CARDS}
          faceId={cosmetic.designId}
          cardWidth={size * FAN_CARD_WIDTH}
          stepRatio={FAN_STEP_RATIO}
        />
      );
    case 'mat':
      return (
        <Mat
          matId={cosmetic.designId}
          motifScale={MOTIF_WIDTH / size}
          style={[styles.mat, { borderRadius: size * MAT_RADIUS }]}
        />
      );
  }
}

/** A square picture of a cosmetic. Its parent gives it an accessibility label. */
export function CosmeticPreview(props: CosmeticPreviewProps): ReactNode {
  return (
    <View aria-hidden style={[styles.square, { width: props.size, height: props.size }]}>
      <PreviewContent {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
  mat: { flex: 1, alignSelf: 'stretch', borderWidth: 1, borderColor: colors.borderStrong },
});
