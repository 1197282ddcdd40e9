import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, Text } from '../../ui';
import { formatAge } from '../invites/inviteText';

interface ReportLine {
  label: string;
  note: string;
  createdAt: string;
  detail?: string;
}

interface ReportListProps {
  reports: ReportLine[];
  /** Exceeds the length of `reports` when those are only the latest. */
  reportCount: number;
  now: number;
}

export function ReportList({ reports, reportCount, now }: ReportListProps): ReactNode {
  const { t } = useTranslation();
  const omittedCount = reportCount - reports.length;
  if (reportCount === 0) return null;

  return (
    <View style={styles.list}>
      {reports.map(({ label, note, createdAt, detail }, index) => (
        <View key={index} accessible style={styles.report}>
          <View style={styles.heading}>
            <Text variant="captionStrong" color="danger" style={styles.label}>
              {label}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatAge(createdAt, now)}
            </Text>
          </View>
          {note !== '' && <Text color="textSecondary">{note}</Text>}
          {detail !== undefined && (
            <Text variant="caption" color="textMuted">
              {detail}
            </Text>
          )}
        </View>
      ))}
      {omittedCount > 0 && (
        <Text variant="caption" color="textMuted">
          {t('moderation.earlierReports', { count: omittedCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  report: { gap: 2 },
  heading: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
});
