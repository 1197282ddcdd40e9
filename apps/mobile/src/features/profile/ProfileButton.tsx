import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { profile } from '../../state';
import { Avatar, colors, sizes, spacing, Text, Touchable } from '../../ui';
import { ProfileSheet } from './ProfileSheet';

/** Shows the player's avatar and name, and opens the sheet that edits them. */
export function ProfileButton(): ReactNode {
  const { t } = useTranslation();
  const { displayName, avatarId } = useSnapshot(profile);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <Touchable
        accessibilityLabel={t('profile.editLabel', { name: displayName })}
        onPress={() => setIsEditing(true)}
        style={styles.button}
      >
        <Avatar avatarId={avatarId} size={sizes.touchTarget} />
        <View style={styles.labels}>
          <Text variant="heading" numberOfLines={1}>
            {displayName}
          </Text>
          <View style={styles.hint}>
            <Text variant="caption" color="textMuted">
              {t('profile.edit')}
            </Text>
            <Pencil size={12} color={colors.textMuted} />
          </View>
        </View>
      </Touchable>
      {isEditing && <ProfileSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flexShrink: 1 },
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
