import { SEASON_BOARD_ID } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip, spacing, useWindowLayout } from '../../ui';
import { useCatalogGames } from '../catalog/useCatalogGames';

interface BoardPickerProps {
  boardId: string;
  onChange: (boardId: string) => void;
}

/** One scrolling row of chips, or a wrapped block of them in a wide window. */
export function BoardPicker({ boardId, onChange }: BoardPickerProps): ReactNode {
  const { t } = useTranslation();
  const { isWide, sideMargin } = useWindowLayout();
  const boards = [
    { id: SEASON_BOARD_ID, name: t('leaderboards.season') },
    ...useCatalogGames().map(({ game, name }) => ({ id: game.id, name })),
  ];

  return (
    <ScrollView
      horizontal={!isWide}
      role="radiogroup"
      accessibilityLabel={t('leaderboards.boardLabel')}
      showsHorizontalScrollIndicator={false}
      style={!isWide && [styles.row, { marginHorizontal: -sideMargin }]}
      contentContainerStyle={[
        styles.chips,
        isWide ? styles.block : { paddingHorizontal: sideMargin },
      ]}
    >
      {boards.map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={id === boardId} onPress={() => onChange(id)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { columnGap: spacing.sm },
  block: { flexDirection: 'row', flexWrap: 'wrap' },
});
