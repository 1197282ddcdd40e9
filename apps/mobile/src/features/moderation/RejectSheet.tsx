import { normalizeParagraphs, REJECT_REASON_MAX_LENGTH } from '@card-table/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api';
import { Button, Chip, ConfirmDialog, Sheet, spacing, Text, TextField } from '../../ui';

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
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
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

  const footer = (
    <>
      {error && (
        <Text variant="caption" color="danger" align="center" role="alert">
          {getErrorMessage(error)}
        </Text>
      )}
      <Button
        label={t('moderation.reject.submit')}
        variant="danger"
        isDisabled={isBlank}
        isLoading={isPending}
        onPress={() => onReject(reason)}
      />
    </>
  );

  return (
    <Sheet
      isVisible
      title={t('moderation.decisions.reject.accessibilityLabel', { name })}
      subtitle={t('moderation.reject.subtitle')}
      footer={footer}
      onClose={hasTypedText ? () => setIsConfirmingDiscard(true) : onClose}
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
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        isDestructive
        title={t('moderation.reject.discard.title')}
        message={t('moderation.reject.discard.message')}
        confirmLabel={t('friends.report.discard.action')}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
