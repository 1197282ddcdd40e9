import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, Sheet, sizes, spacing, Text, Touchable } from '../../ui';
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
  const games = useCatalogGames();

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
          onPress={() => selectGame(game.id)}
          style={styles.row}
        >
          <GameThumbnail game={game} />
          <View style={styles.labels}>
            <Text variant="heading">{name}</Text>
            <GameFacts game={game} />
          </View>
          <ChevronRight size={sizes.icon} color={colors.textMuted} />
        </Touchable>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: 2 },
});
