import { HIDDEN_CARD, repeatItem } from '@card-table/engine';
import type { Cosmetic } from '@card-table/progression';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CARD_ASPECT_RATIO, CardFan, sizes, spacing, useWindowLayout } from '../../ui';
import { MatPanel } from '../lobby/MatPanel';
import { TablePreview } from './TablePreview';
import { useDesigns, type Designs } from './useDesigns';

const BACKS = repeatItem(HIDDEN_CARD, 3);
const FACES = ['T21', 'AS', '10D', 'JC', 'QH'];

/** The preview's height, as a fraction of the window's and at most. */
const HEIGHT_RATIO = 0.32;
const SHORT_WINDOW_HEIGHT_RATIO = 0.45;
const MAX_HEIGHT = 280;
/** Card widths, as fractions of the preview's width. */
const CARD_WIDTH_RATIOS = { back: 0.42, face: 0.29, mat: 0.19 };

interface CardsProps {
  cosmetic: Cosmetic;
  designs: Designs;
  cardWidth: number;
}

function Cards({ cosmetic, designs, cardWidth }: CardsProps): ReactNode {
  switch (cosmetic.type) {
    case 'back':
      return (
        <CardFan cards={BACKS} backId={cosmetic.designId} cardWidth={cardWidth} stepRatio={0.4} />
      );
    case 'face':
      return (
        <CardFan
          cards={FACES}
          faceId={cosmetic.designId}
          cardWidth={cardWidth}
          stepRatio={0.48}
          stepDegrees={7}
        />
      );
    case 'mat':
      return <TablePreview designs={designs} cardWidth={cardWidth} />;
  }
}

/** Shows `cosmetic` together with the player's other designs. */
export function LargePreview({ cosmetic }: { cosmetic: Cosmetic }): ReactNode {
  const window = useWindowLayout(sizes.columnWidth);
  const designs = useDesigns();
  const heightRatio = window.isShort ? SHORT_WINDOW_HEIGHT_RATIO : HEIGHT_RATIO;
  const height = Math.min(window.height * heightRatio, MAX_HEIGHT);
  // In a short window, the preview shares its row with the design's source.
  const width = window.isShort ? window.contentWidth / 2 : window.contentWidth;
  const cardWidth = Math.min(
    width * CARD_WIDTH_RATIOS[cosmetic.type],
    (height - 2 * spacing.xl) * CARD_ASPECT_RATIO,
  );
  const matId = cosmetic.type === 'mat' ? cosmetic.designId : designs.mat;

  return (
    <MatPanel aria-hidden matId={matId ?? undefined} style={[styles.panel, { height }]}>
      <Cards cosmetic={cosmetic} designs={designs} cardWidth={cardWidth} />
    </MatPanel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center' },
});
