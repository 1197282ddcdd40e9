import { router } from 'expo-router';
import Bot from 'lucide-react-native/icons/bot';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, radii, sizes, spacing, useWindowLayout } from '../../ui';
import { runIfUnlocked, useEntitlements } from '../shop';
import { getAccessRequest, getSubjectPath, type GameSubject } from './gameSubject';

/** Below this height, the actions share one row to leave room for the text. */
const MIN_STACKED_HEIGHT = 700;

export function GameActions(subject: GameSubject): ReactNode {
  const { t } = useTranslation();
  const { game, custom } = subject;
  const isRow = useWindowLayout().height < MIN_STACKED_HEIGHT;
  const request = getAccessRequest(subject);
  const isLocked = useEntitlements().getLockReason(request) !== null;
  const openPath = (path: string): void => runIfUnlocked(request, () => router.navigate(path));
  const canEdit = !request.isCommunityGame;
  const editLabel = custom ? t('myGames.edit') : t('gamePage.customize');
  const openEditor = (): void =>
    openPath(custom ? `/editor?id=${custom.customGame.id}` : `/editor?base=${game.id}`);

  const createButton = (
    <Button
      label={t('gamePage.createTable')}
      size={isRow ? 'compact' : 'regular'}
      icon={isLocked && !isRow ? Lock : undefined}
      onPress={() => openPath(`${getSubjectPath(subject)}/create`)}
      style={isRow && styles.wideAction}
    />
  );
  const soloButton = (
    <Button
      label={t('gamePage.playSolo')}
      variant="secondary"
      size="compact"
      icon={isRow ? undefined : Bot}
      onPress={() => openPath(`${getSubjectPath(subject)}/solo`)}
      style={isRow ? styles.wideAction : styles.halfAction}
    />
  );

  if (isRow) {
    return (
      <View style={styles.row}>
        {canEdit && (
          <IconButton
            icon={Pencil}
            accessibilityLabel={editLabel}
            onPress={openEditor}
            style={styles.iconAction}
          />
        )}
        {soloButton}
        {createButton}
      </View>
    );
  }
  return (
    <View style={styles.stack}>
      {createButton}
      <View style={styles.row}>
        {soloButton}
        {canEdit && (
          <Button
            label={editLabel}
            variant="secondary"
            size="compact"
            icon={Pencil}
            onPress={openEditor}
            style={styles.halfAction}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  halfAction: { flex: 1 },
  wideAction: { flexGrow: 1, flexShrink: 1 },
  iconAction: { width: sizes.buttonHeight, height: sizes.buttonHeight, borderRadius: radii.button },
});
