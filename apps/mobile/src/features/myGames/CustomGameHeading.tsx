import { getGame } from '@card-table/engine';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, Text, useWindowLayout } from '../../ui';
import { GameCover } from '../catalog/GameCover';

export const COVER_SIZE = { width: 96, height: 68 };

const NARROW_COVER_SIZE = { width: 72, height: 52 };
const MAX_NAME_SCALE = 1.1;

export interface CustomGameHeadingProps {
  name: string;
  baseGameId: string;
  /** The width to keep free after the name, for a control that lies over the card. */
  nameInset?: number;
  hasChevron?: boolean;
  /** Rendered under the name. */
  children: ReactNode;
}

/** A custom game's name, beside the cover of its base game. */
export function CustomGameHeading(props: CustomGameHeadingProps): ReactNode {
  const { name, baseGameId, nameInset = 0, hasChevron = false, children } = props;
  const { width, height } = useWindowLayout().isNarrow ? NARROW_COVER_SIZE : COVER_SIZE;

  return (
    <View style={styles.row}>
      <GameCover game={getGame(baseGameId)} height={height} style={[styles.cover, { width }]} />
      <View style={styles.labels}>
        <Text
          variant="title"
          maxFontSizeMultiplier={MAX_NAME_SCALE}
          style={[styles.name, { marginRight: nameInset }]}
        >
          {name}
        </Text>
        {children}
      </View>
      {hasChevron && <ChevronRight size={sizes.icon} color={colors.textMuted} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  cover: { marginRight: spacing.md, borderRadius: radii.control },
  labels: { flex: 1, gap: 3 },
  name: { fontSize: 18, lineHeight: 22 },
});
