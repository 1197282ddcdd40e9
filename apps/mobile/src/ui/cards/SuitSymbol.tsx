import type { DeckStyle, Suit } from '@card-table/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { suitSymbols } from '../../../generated';
import { cardColors, colors } from '../tokens';
import { getSuitName } from './cardNames';
import type { SuitDesignId } from './facePalettes';
import { useSuitSet } from './suitDesign';

/** Latin symbols have several colours, so they get a light backing instead of a tint. */
const TINTS_ON_DARK: Partial<Record<SuitDesignId | 'trumps', string>> = {
  spades: colors.textPrimary,
  hearts: colors.danger,
  diamonds: colors.danger,
  clubs: colors.textPrimary,
  blueDiamonds: '#7FB2F5',
  greenClubs: colors.success,
  trumps: colors.accent,
};

interface SuitSymbolProps {
  suit: Suit | 'T';
  size: number;
  deckStyle?: DeckStyle;
  /** Lightens the symbol for a mat or a menu background. */
  isOnDark?: boolean;
}

export function SuitSymbol({
  suit,
  size,
  deckStyle = 'french',
  isOnDark = false,
}: SuitSymbolProps): ReactNode {
  const { t } = useTranslation();
  const suitSet = useSuitSet(deckStyle);
  const designId = suit === 'T' ? 'trumps' : suitSet[suit];
  const tintColor = isOnDark ? TINTS_ON_DARK[designId] : undefined;
  return (
    <Image
      source={suitSymbols[designId]}
      accessibilityLabel={getSuitName(t, suit, deckStyle)}
      tintColor={tintColor}
      fadeDuration={0}
      style={[{ width: size, height: size }, isOnDark && !tintColor && styles.disc]}
    />
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: 4, backgroundColor: cardColors.paper },
});
