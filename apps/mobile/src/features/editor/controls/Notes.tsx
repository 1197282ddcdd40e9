import type { UnavailableReason } from '@card-table/engine';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, Text } from '../../../ui';
import type { EditorField, Problem } from '../listProblems';

interface FieldErrorsProps {
  problems: Problem[];
  fields: readonly EditorField[];
}

export function FieldErrors({ problems, fields }: FieldErrorsProps): ReactNode {
  return problems
    .filter(({ field }) => fields.includes(field))
    .map(({ field, message }) => (
      <View key={field} style={[styles.note, styles.error]}>
        <CircleAlert size={sizes.smallIcon} color={colors.danger} />
        <Text variant="captionStrong" color="danger" role="alert" style={styles.text}>
          {message}
        </Text>
      </View>
    ));
}

interface UnavailableNoteProps {
  /** The setting's name, where no panel title gives it. */
  label?: string;
  /** Aligns the note with neighbouring rows that have an icon. */
  icon?: LucideIcon;
  reason: UnavailableReason;
}

/** Says why the base game does not offer a setting. */
export function UnavailableNote({ label, icon: Icon, reason }: UnavailableNoteProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible style={[styles.note, styles.unavailable]}>
      {Icon && <Icon size={sizes.icon} color={colors.textMuted} />}
      <View style={styles.text}>
        {label !== undefined && (
          <Text variant="bodyStrong" color="textMuted">
            {label}
          </Text>
        )}
        <Text variant={label === undefined ? 'body' : 'caption'} color="textMuted">
          {t(`customRules.reasons.${reason}`)}
        </Text>
      </View>
      <CircleSlash size={sizes.icon} color={colors.textMuted} />
    </View>
  );
}

export function Hint({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" color="textMuted">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  error: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.dangerTint },
  unavailable: { minHeight: sizes.touchTarget, gap: spacing.md, paddingVertical: spacing.xs },
  text: { flex: 1 },
});
