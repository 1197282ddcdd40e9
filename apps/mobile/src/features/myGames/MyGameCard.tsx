import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGameText } from '../../i18n';
import { Panel, spacing, Text, Touchable } from '../../ui';
import { CustomGameHeading } from './CustomGameHeading';
import { GameNotes } from './GameNotes';
import type { MyGame } from './myGame';
import { MyGameActions } from './MyGameActions';
import { StatusBadge } from './StatusBadge';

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
    <Panel style={styles.card}>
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
      <MyGameActions myGame={myGame} name={name} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  summary: { marginBottom: spacing.xs },
  status: { alignItems: 'flex-start' },
});
