import { getItem, getLastItem } from '@card-table/engine';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, Text } from '../../../ui';
import { UnavailableNote } from '../controls/Notes';
import { SettingPanel } from '../controls/SettingPanel';
import { StepperRow } from '../controls/StepperRow';
import type { Editor } from '../useEditor';

const SETTING_IDS = ['minSeatCount', 'maxSeatCount'] as const;

function SeatCountFields({
  editor,
  values,
}: {
  editor: Editor;
  values: readonly number[];
}): ReactNode {
  const { t } = useTranslation();
  const { minSeatCount, maxSeatCount } = editor.settings;
  const min = getItem(values, 0);
  // A partnership game offers only even counts.
  const bounds = { min, max: getLastItem(values), step: values.includes(min + 1) ? 1 : 2 };

  return (
    <>
      <View aria-hidden style={styles.counts}>
        {values.map((count) => {
          const isAllowed = count >= minSeatCount && count <= maxSeatCount;
          const color = isAllowed ? 'accent' : 'textMuted';
          return (
            <View key={count} style={[styles.count, isAllowed && styles.allowed]}>
              <User size={sizes.smallIcon} color={colors[color]} />
              <Text variant="captionStrong" color={color}>
                {count}
              </Text>
            </View>
          );
        })}
      </View>
      {SETTING_IDS.map((settingId) => (
        <StepperRow
          key={settingId}
          label={t(`ruleDifferences.labels.${settingId}`)}
          value={editor.settings[settingId]}
          bounds={bounds}
          onChange={(value) => editor.setSetting(settingId, value)}
        />
      ))}
    </>
  );
}

export function PlayersPanel({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const declaration = editor.declarations.seatCounts;
  return (
    <SettingPanel editor={editor} title={t('editor.deal.players')} settingIds={SETTING_IDS}>
      {declaration.isAvailable ? (
        <SeatCountFields editor={editor} values={declaration.values} />
      ) : (
        <UnavailableNote reason={declaration.reason} />
      )}
    </SettingPanel>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: spacing.xs },
  count: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  allowed: { backgroundColor: colors.accentTint },
});
