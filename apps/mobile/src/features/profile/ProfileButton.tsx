import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { profile } from '../../state';
import { Avatar, sizes, spacing, Text, Touchable } from '../../ui';
import { TierLine } from '../progress/TierLine';
import { useTierStatus } from '../progress/useTierStatus';
import { ProfileSheet } from './ProfileSheet';

/** Shows the player's avatar, name and tier, and opens the sheet that edits the profile. */
export function ProfileButton(): ReactNode {
  const { t } = useTranslation();
  const { displayName, avatarId } = useSnapshot(profile);
  const { tier } = useTierStatus();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <Touchable
        accessibilityLabel={t('profile.editLabel', { name: displayName })}
        accessibilityHint={t('progress.tier', { tier })}
        onPress={() => setIsEditing(true)}
        style={styles.button}
      >
        <Avatar avatarId={avatarId} size={sizes.touchTarget} />
        <View style={styles.labels}>
          <Text variant="heading" numberOfLines={1}>
            {displayName}
          </Text>
          <TierLine />
        </View>
      </Touchable>
      {isEditing && <ProfileSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flexShrink: 1 },
});
