import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, FittedText, Sheet, sizes, spacing, Touchable } from '../../ui';
import { useEntitlements } from '../shop/useEntitlements';
import { GameThumbnail } from './GameCover';
import { GameFacts } from './GameFacts';
import { useCatalogGames } from './useCatalogGames';

interface GamePickerSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** Runs after `onClose`. */
  onSelect: (gameId: string) => void;
  onClose: () => void;
}

export function GamePickerSheet({ onSelect, ...sheetProps }: GamePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const games = useCatalogGames();
  const { getLockReason } = useEntitlements();

  function selectGame(gameId: string): void {
    sheetProps.onClose();
    onSelect(gameId);
  }

  return (
    <Sheet {...sheetProps}>
      {games.map(({ game, name }) => (
        <Touchable
          key={game.id}
          accessibilityLabel={name}
          accessibilityHint={getLockReason({ game }) ? t('shop.access.locked') : undefined}
          onPress={() => selectGame(game.id)}
          style={styles.row}
        >
          <GameThumbnail game={game} />
          <View style={styles.labels}>
            <FittedText variant="heading" maxLineCount={2}>
              {name}
            </FittedText>
            <GameFacts game={game} />
          </View>
          {getLockReason({ game }) ? (
            <Lock size={sizes.icon} color={colors.accent} />
          ) : (
            <ChevronRight size={sizes.icon} color={colors.textMuted} />
          )}
        </Touchable>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: 2 },
});
