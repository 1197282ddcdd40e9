import { isSortedBySuit, type HandSort } from '@card-table/engine';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Smile from 'lucide-react-native/icons/smile';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { IconButton, colors, sizes, spacing } from '../../../ui';
import type { TableController } from '../state/tableController';
import type { SoloActions, TableSession } from '../tableSession';
import { useMessageContext } from '../text/MessageText';

interface TableToolsProps {
  session: TableSession;
  controller: TableController;
  /** Null hides the sort button. The menu always offers the choice. */
  handSort: HandSort | null;
  hintStatus: 'unavailable' | 'available' | 'searching';
  onToggleEmojis: () => void;
}

function SoloTools(props: TableToolsProps & { solo: SoloActions }): ReactNode {
  const { solo, controller, hintStatus } = props;
  const { t } = useMessageContext();
  const { canUndo } = useSnapshot(solo.state);
  return (
    <>
      <IconButton
        icon={Undo2}
        variant="onMat"
        accessibilityLabel={t('table.undo')}
        disabled={!canUndo}
        onPress={() => solo.confirmAssistance(controller.undoMove)}
      />
      {hintStatus === 'searching' ? (
        <ActivityIndicator
          accessibilityLabel={t('table.hint.searching')}
          color={colors.accent}
          style={styles.spinner}
        />
      ) : (
        <IconButton
          icon={Lightbulb}
          variant="onMat"
          accessibilityLabel={t('table.hint.label')}
          disabled={hintStatus === 'unavailable'}
          onPress={() => solo.confirmAssistance(controller.requestHint)}
        />
      )}
    </>
  );
}

/** The round buttons beside the viewer's seat: sorting, then undo and hint, or the emojis. */
export const TableTools = memo(function TableTools(props: TableToolsProps): ReactNode {
  const { session, controller, handSort } = props;
  const { t, game } = useMessageContext();
  const nextSort = handSort !== null && isSortedBySuit(game, handSort) ? 'rank' : 'suit';
  return (
    <View style={styles.tools}>
      {handSort !== null && (
        <IconButton
          icon={ArrowDownUp}
          variant="onMat"
          accessibilityLabel={t(`table.sort.by.${nextSort}`)}
          onPress={() => controller.setHandSort(nextSort)}
        />
      )}
      {session.solo && <SoloTools {...props} solo={session.solo} />}
      {session.online && (
        <IconButton
          icon={Smile}
          variant="onMat"
          accessibilityLabel={t('table.sendEmoji')}
          onPress={props.onToggleEmojis}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: spacing.sm },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
