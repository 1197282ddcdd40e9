import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGameText } from '../../i18n';
import { Button, ConfirmDialog, IconButton, Panel, spacing, Text, Touchable } from '../../ui';
import { CustomGameHeading } from './CustomGameHeading';
import { GameNotes } from './GameNotes';
import { deleteGame } from './libraryActions';
import type { MyGame } from './myGame';
import { StatusBadge } from './StatusBadge';
import { findWithdrawableVersion, WithdrawButton } from './WithdrawButton';

function CardActions({ myGame, name }: { myGame: MyGame; name: string }): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { id, status, serverGame } = myGame;
  const withdrawableVersion = serverGame && findWithdrawableVersion(serverGame);
  const isLive = serverGame?.liveVersion?.status === 'published';

  return (
    <View style={styles.actions}>
      <Button
        label={t('myGames.edit')}
        accessibilityLabel={t('myGames.editLabel', { name })}
        variant="secondary"
        size="small"
        icon={Pencil}
        onPress={() => router.navigate(`/editor?id=${id}`)}
        style={styles.action}
      />
      {status === 'draft' && (
        <Button
          label={t('myGames.publish')}
          accessibilityLabel={t('myGames.publishLabel', { name })}
          variant="secondary"
          size="small"
          onPress={() => router.navigate(`/editor?id=${id}&step=finish`)}
          style={styles.action}
        />
      )}
      {serverGame && withdrawableVersion !== null && (
        <WithdrawButton game={serverGame} version={withdrawableVersion} style={styles.action} />
      )}
      <IconButton
        icon={Trash}
        color="textSecondary"
        accessibilityLabel={t('myGames.delete.label', { name })}
        onPress={() => setIsConfirmingDelete(true)}
      />
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        isDestructive
        title={t('myGames.delete.title', { name })}
        message={isLive ? t('myGames.delete.publishedMessage') : t('myGames.delete.message')}
        confirmLabel={t('myGames.delete.confirm')}
        onConfirm={() => deleteGame(id)}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </View>
  );
}

export function MyGameCard({
  myGame,
  isOffline,
}: {
  myGame: MyGame;
  isOffline: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { id, content, status, serverGame } = myGame;
  const { baseGameId } = content.rules;
  const name = content.name.trim() || t('editor.untitled');
  const base = getGameText(baseGameId).name;
  const version = serverGame?.version ?? 1;
  const path = status === 'unsaved' ? `/editor?id=${id}` : `/custom/${id}`;

  return (
    <Panel>
      <Touchable
        accessibilityLabel={t('myGames.open', { name, status: t(`myGames.statuses.${status}`) })}
        onPress={() => router.navigate(path)}
        style={styles.summary}
      >
        <CustomGameHeading name={name} baseGameId={baseGameId} hasChevron>
          <Text variant="caption" color="textMuted">
            {version > 1
              ? t('myGames.basedOnWithVersion', { base, version })
              : t('myGames.basedOn', { base })}
          </Text>
          <View style={styles.status}>
            <StatusBadge status={status} />
          </View>
        </CustomGameHeading>
      </Touchable>
      <GameNotes myGame={myGame} isOffline={isOffline} />
      <CardActions myGame={myGame} name={name} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.xs },
  status: { alignItems: 'flex-start' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
