import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  CloseButton,
  Screen,
  ScreenHeader,
  sizes,
  spacing,
  useWindowLayout,
} from '../../ui';
import { InvitePanel } from '../lobby/InvitePanel';
import type { TableControls } from '../lobby/lobby';
import { useBackHandler } from '../table/useBackHandler';
import { TallyPanel } from './TallyPanel';
import { DisplaysPanel, RemovedPlayersPanel, WaitingPlayersPanel } from './VisitorPanels';

/** What the lobby offers to latecomers and displays, for a table whose match has started. */
export function VisitorsScreen({ controls }: { controls: TableControls }): ReactNode {
  const { t } = useTranslation();
  const close = (): void => controls.showCover(null);
  const { width, height, isShort } = useWindowLayout();
  const isLandscape = width > height;
  useBackHandler(close);

  return (
    // Not a `SplitScreen`, whose rotation would close a row's confirmation.
    <Screen
      maxContentWidth={isLandscape ? sizes.contentWidth : sizes.columnWidth}
      header={
        <ScreenHeader
          title={t('gameNight.visitors.title')}
          left={<CloseButton onPress={close} />}
        />
      }
      footer={!isShort && <Button label={t('gameNight.visitors.back')} onPress={close} />}
    >
      <View style={[styles.content, isLandscape && styles.row]}>
        <View style={[isLandscape ? styles.column : styles.content, isShort && styles.top]}>
          <InvitePanel controls={controls} />
        </View>
        <View style={[styles.panels, isLandscape && styles.column]}>
          <WaitingPlayersPanel controls={controls} />
          <DisplaysPanel controls={controls} />
          <TallyPanel table={controls.table} />
          <RemovedPlayersPanel controls={controls} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
  top: { alignSelf: 'flex-start' },
  panels: { gap: spacing.md },
});
