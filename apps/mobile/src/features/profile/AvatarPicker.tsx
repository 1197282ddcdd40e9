import { AVATAR_IDS, type AvatarId } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, colors, radii, spacing, Text, Touchable, useWindowLayout } from '../../ui';

const AVATAR_SIZE = 46;

interface AvatarPickerProps {
  value: AvatarId;
  onChange: (avatarId: AvatarId) => void;
}

export function AvatarPicker({ value, onChange }: AvatarPickerProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();

  return (
    <View role="radiogroup" accessibilityLabel={t('profile.avatar')}>
      <Text variant="overline" color="textMuted">
        {t('profile.avatar')}
      </Text>
      <View style={styles.grid}>
        {AVATAR_IDS.map((avatarId) => (
          <Touchable
            key={avatarId}
            role="radio"
            aria-checked={avatarId === value}
            accessibilityLabel={t(`profile.animals.${avatarId}`)}
            onPress={() => onChange(avatarId)}
            style={[styles.cell, isWide && styles.narrowCell]}
          >
            <View style={[styles.ring, avatarId === value && styles.selectedRing]}>
              <Avatar avatarId={avatarId} size={AVATAR_SIZE} />
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginTop: spacing.sm, rowGap: spacing.xs },
  cell: { width: '20%', alignItems: 'center' },
  narrowCell: { width: '14.25%' },
  ring: { padding: 3, borderWidth: 2, borderRadius: radii.pill, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.accent },
});
