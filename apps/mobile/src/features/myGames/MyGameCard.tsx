import { getGame } from '@card-table/engine';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGameText } from '../../i18n';
import {
  Button,
  colors,
  ConfirmDialog,
  IconButton,
  Panel,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
} from '../../ui';
import { GameCover } from '../catalog/GameCover';
import { GameNotes } from './GameNotes';
import { deleteGame } from './libraryActions';
import type { MyGame } from './myGame';
import { StatusBadge } from './StatusBadge';
import { findWithdrawableVersion, WithdrawButton } from './WithdrawButton';

const COVER_HEIGHT = 72;
const COVER_WIDTH = 96;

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
  const game = getGame(content.rules.baseGameId);
  const name = content.name.trim() || t('editor.untitled');
  const base = getGameText(game.id).name;
  const version = serverGame?.version ?? 1;
  const path = status === 'unsaved' ? `/editor?id=${id}` : `/custom/${id}`;

  return (
    <Panel>
      <Touchable
        accessibilityLabel={t('myGames.open', { name, status: t(`myGames.statuses.${status}`) })}
        onPress={() => router.navigate(path)}
        style={styles.summary}
      >
        <GameCover game={game} height={COVER_HEIGHT} style={styles.cover} />
        <View style={styles.labels}>
          <Text variant="title" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" color="textMuted">
            {version > 1
              ? t('myGames.basedOnWithVersion', { base, version })
              : t('myGames.basedOn', { base })}
          </Text>
          <StatusBadge status={status} />
        </View>
        <ChevronRight size={sizes.icon} color={colors.textMuted} />
      </Touchable>
      <GameNotes myGame={myGame} isOffline={isOffline} />
      <CardActions myGame={myGame} name={name} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  cover: { width: COVER_WIDTH, borderRadius: radii.control },
  labels: { flex: 1, alignItems: 'flex-start', gap: 3 },
  name: { fontSize: 19, lineHeight: 23 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
