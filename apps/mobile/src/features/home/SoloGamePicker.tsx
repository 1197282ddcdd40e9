import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, Sheet, sizes, spacing, Text, Touchable } from '../../ui';
import { GameThumbnail } from '../catalog/GameCover';
import { GameFacts } from '../catalog/GameFacts';
import { useCatalogGames } from '../catalog/useCatalogGames';

interface SoloGamePickerProps {
  isVisible: boolean;
  onClose: () => void;
}

export function SoloGamePicker({ isVisible, onClose }: SoloGamePickerProps): ReactNode {
  const { t } = useTranslation();
  const games = useCatalogGames();

  function openSoloSetup(gameId: string): void {
    onClose();
    router.navigate(`/games/${gameId}/solo`);
  }

  return (
    <Sheet isVisible={isVisible} title={t('home.solo.pickGame')} onClose={onClose}>
      {games.map(({ game, name }) => (
        <Touchable
          key={game.id}
          accessibilityLabel={name}
          onPress={() => openSoloSetup(game.id)}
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
