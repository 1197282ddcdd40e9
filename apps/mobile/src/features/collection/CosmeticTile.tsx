import type { Cosmetic, Rarity } from '@card-table/progression';
import { LinearGradient } from 'expo-linear-gradient';
import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, FittedText, radii, spacing, surfaceStyle, Touchable } from '../../ui';
import { CosmeticPreview } from './CosmeticPreview';
import type { CosmeticStatus } from './cosmeticStatus';
import { getCosmeticName } from './cosmeticText';

const MARK_SIZE = 24;
const MARK_ICON_SIZE = 14;
/** Hexadecimal alpha of the rarity's glow at the top of the tile. */
const GLOW_ALPHA = '38';

const RARITY_COLORS: Record<Rarity, string> = {
  common: colors.textSecondary,
  rare: '#7FB2F5',
  epic: '#CDA3F7',
  legendary: colors.accent,
};

const MARKS = {
  equipped: { Icon: Check, color: colors.onAccent, backgroundColor: colors.success },
  owned: null,
  pass: { Icon: Crown, color: colors.accent, backgroundColor: colors.background },
  locked: { Icon: Lock, color: colors.textPrimary, backgroundColor: colors.background },
};

interface CosmeticTileProps {
  cosmetic: Cosmetic;
  status: CosmeticStatus;
  width: number;
  onPress: () => void;
}

export function CosmeticTile({ cosmetic, status, width, onPress }: CosmeticTileProps): ReactNode {
  const { t } = useTranslation();
  const { rarity, source } = cosmetic;
  const name = getCosmeticName(t, cosmetic);
  const rarityText = t(`collection.rarities.${rarity}`);
  const statusText = t(`collection.statuses.${status}`);
  const sourceText =
    source.kind === 'tier'
      ? t('collection.sources.tier.short', { tier: source.tier })
      : t(`collection.sources.${source.kind}.short`);
  const rarityColor = RARITY_COLORS[rarity];
  const mark = MARKS[status];
  const isUnearned = status === 'locked' || status === 'pass';

  return (
    <Touchable
      accessibilityLabel={t('collection.tileLabel', {
        name,
        rarity: rarityText,
        status: statusText,
      })}
      onPress={onPress}
      style={[styles.tile, { width }, status === 'equipped' && styles.equipped]}
    >
      {rarity !== 'common' && (
        <LinearGradient
          colors={[rarityColor + GLOW_ALPHA, `${rarityColor}00`]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <CosmeticPreview cosmeticId={cosmetic.id} size={width - 2 * spacing.sm} />
      <View style={styles.labels}>
        <FittedText maxLineCount={2} variant="captionStrong" align="center">
          {name}
        </FittedText>
        <FittedText variant="captionStrong" align="center" style={{ color: rarityColor }}>
          {rarityText}
        </FittedText>
        <FittedText
          maxLineCount={2}
          variant="caption"
          align="center"
          color={status === 'equipped' ? 'success' : 'textMuted'}
        >
          {isUnearned ? sourceText : statusText}
        </FittedText>
      </View>
      {mark && (
        <View style={[styles.mark, { backgroundColor: mark.backgroundColor }]}>
          <mark.Icon size={MARK_ICON_SIZE} color={mark.color} strokeWidth={2.5} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...surfaceStyle,
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    overflow: 'hidden',
  },
  equipped: { borderColor: colors.success },
  labels: { alignSelf: 'stretch', gap: 1, paddingHorizontal: spacing.xs },
  mark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
