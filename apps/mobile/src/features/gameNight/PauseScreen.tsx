import { PAUSED_TABLE_TIMEOUT_HOURS, type TableView } from '@card-table/protocol';
import type { TFunction } from 'i18next';
import House from 'lucide-react-native/icons/house';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  Button,
  colors,
  getSizeClass,
  IconButton,
  radii,
  sizes,
  spacing,
  Text,
  useWindowLayout,
} from '../../ui';
import { navigateHome } from '../lobby';
import type { TableControls } from '../lobby/lobby';
import { OfflineBanner } from '../lobby/OfflineBanner';
import { MatScreen } from './MatScreen';
import { SeatGrid } from './SeatGrid';

const SIZES = {
  compact: { emblem: 72, avatar: 40 },
  phone: { emblem: 112, avatar: 52 },
  tablet: { emblem: 176, avatar: 84 },
};
const ICON_RATIO = 0.42;

interface PauseScreenProps {
  controls: TableControls;
  /** Null for a viewer without a seat, who cannot resume. */
  seatIndex: number | null;
  /** The header's first button. */
  left: ReactNode;
}

function describePause(t: TFunction, table: TableView, seatIndex: number | null): string {
  const seat = table.seats.find(({ index }) => index === table.pausedBySeatIndex);
  if (!seat?.player) return t('gameNight.pause.bySomeone');
  if (seat.index === seatIndex) return t('gameNight.pause.byYou');
  return t('gameNight.pause.byPlayer', { name: seat.player.displayName });
}

/** Opaque, so that a phone left on the table shows no hand. */
export function PauseScreen({ controls, seatIndex, left }: PauseScreenProps): ReactNode {
  const { t } = useTranslation();
  const layout = useWindowLayout();
  const { game, table, isOffline, isBusy, send, showCover } = controls;
  const { emblem, avatar } = SIZES[getSizeClass(layout)];

  const header = (
    <View style={styles.header}>
      {left}
      {seatIndex !== null && (
        <View style={styles.shortcuts}>
          <IconButton
            icon={House}
            variant="onMat"
            accessibilityLabel={t('common.goHome')}
            onPress={navigateHome}
          />
          <IconButton
            icon={QrCode}
            variant="onMat"
            accessibilityLabel={t('gameNight.visitors.title')}
            onPress={() => showCover('visitors')}
          />
        </View>
      )}
    </View>
  );

  return (
    <MatScreen game={game} header={header} isScrollable={false}>
      <ScrollView contentContainerStyle={[styles.content, layout.isShort && styles.row]}>
        {!layout.isShort && (
          <View style={[styles.emblem, { width: emblem, height: emblem }]}>
            <Pause size={emblem * ICON_RATIO} color={colors.accent} fill={colors.accent} />
          </View>
        )}
        <View style={[styles.texts, layout.isShort && styles.column]}>
          <Text variant="display" role="heading" align="center">
            {t('gameNight.pause.title')}
          </Text>
          <Text variant="heading" align="center" role="alert">
            {describePause(t, table, seatIndex)}
          </Text>
          <Text variant={layout.isShort ? 'caption' : 'body'} color="textOnMat" align="center">
            {seatIndex === null
              ? t('gameNight.pause.displayHint')
              : t('gameNight.pause.message', { count: PAUSED_TABLE_TIMEOUT_HOURS })}
          </Text>
        </View>
        <View style={layout.isShort ? styles.column : styles.seats}>
          <SeatGrid seats={table.seats} avatarSize={avatar} />
        </View>
      </ScrollView>
      <View style={styles.footer}>
        {isOffline && <OfflineBanner />}
        {seatIndex !== null && !isOffline && (
          <Button
            label={t('gameNight.pause.resume')}
            icon={Play}
            isLoading={isBusy}
            onPress={() => send((api) => api.setPaused({ isPaused: false }))}
          />
        )}
      </View>
    </MatScreen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  shortcuts: { flexDirection: 'row', gap: spacing.sm },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  row: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1, paddingHorizontal: 0 },
  seats: { alignSelf: 'stretch' },
  emblem: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accentBorder,
    backgroundColor: colors.tintDark,
  },
  texts: { gap: spacing.xs, maxWidth: sizes.columnWidth, paddingHorizontal: spacing.lg },
  footer: { width: '100%', maxWidth: sizes.columnWidth, alignSelf: 'center' },
});
