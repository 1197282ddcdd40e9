import { normalizeParagraphs, REJECT_REASON_MAX_LENGTH } from '@card-table/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, spacing, TextField } from '../../ui';
import { ReasonFormSheet } from './ReasonFormSheet';

const REASON_LINE_COUNT = 3;

interface RejectSheetProps {
  name: string;
  isPending: boolean;
  error: Error | null;
  onReject: (reason: string) => void;
  onClose: () => void;
}

export function RejectSheet({
  name,
  isPending,
  error,
  onReject,
  onClose,
}: RejectSheetProps): ReactNode {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const suggestions = Object.values(t('moderation.reject.suggestions', { returnObjects: true }));
  const isBlank = normalizeParagraphs(reason) === '';
  const hasTypedText = !isBlank && suggestions.every(({ text }) => text !== reason);

  /** A suggestion replaces another one, and follows what the moderator has typed. */
  function applySuggestion(text: string): void {
    if (!hasTypedText) setReason(text);
    else if (!reason.includes(text)) {
      setReason(`${reason.trim()} ${text}`.slice(0, REJECT_REASON_MAX_LENGTH));
    }
  }

  return (
    <ReasonFormSheet
      title={t('moderation.decisions.reject.accessibilityLabel', { name })}
      subtitle={t('moderation.reject.subtitle')}
      submitButton={{
        label: t('moderation.reject.submit'),
        variant: 'danger',
        isDisabled: isBlank,
        isLoading: isPending,
        onPress: () => onReject(reason),
      }}
      error={error}
      hasTypedText={hasTypedText}
      discardQuestion={t('moderation.reject.discard', { returnObjects: true })}
      onClose={onClose}
    >
      <View role="radiogroup" style={styles.suggestions}>
        {suggestions.map(({ label, text }) => (
          <Chip
            key={label}
            label={label}
            isSelected={reason.includes(text)}
            onPress={() => applySuggestion(text)}
          />
        ))}
      </View>
      <TextField
        label={t('moderation.reject.field')}
        value={reason}
        lineCount={REASON_LINE_COUNT}
        maxLength={REJECT_REASON_MAX_LENGTH}
        onChangeText={setReason}
      />
    </ReasonFormSheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
