import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmDialog, IconButton, spacing, useWindowLayout } from '../../ui';
import { deleteGame } from './libraryActions';
import type { MyGame } from './myGame';
import { findWithdrawableVersion, WithdrawButton } from './WithdrawButton';

interface EditButtonProps {
  id: string;
  name: string;
  isIconOnly: boolean;
}

function EditButton({ id, name, isIconOnly }: EditButtonProps): ReactNode {
  const { t } = useTranslation();
  const buttonProps = {
    icon: Pencil,
    accessibilityLabel: t('myGames.editLabel', { name }),
    onPress: () => router.navigate(`/editor?id=${id}`),
  };
  if (isIconOnly) return <IconButton {...buttonProps} />;
  return (
    <Button
      {...buttonProps}
      label={t('myGames.edit')}
      variant="secondary"
      size="small"
      style={styles.action}
    />
  );
}

export function MyGameActions({ myGame, name }: { myGame: MyGame; name: string }): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { id, status, serverGame } = myGame;
  const withdrawableVersion = serverGame && findWithdrawableVersion(serverGame);
  const hasStatusAction = status === 'draft' || withdrawableVersion !== null;
  const isLive = serverGame?.liveVersion?.status === 'published';

  return (
    <View style={styles.actions}>
      <EditButton id={id} name={name} isIconOnly={isNarrow && hasStatusAction} />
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

const styles = StyleSheet.create({
  actions: { marginTop: 'auto', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
});
