import { REPORT_NOTE_MAX_LENGTH } from '@card-table/protocol';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, RadioGroup, Sheet, Text, TextField, type RadioOption } from '../../ui';
import { ReasonFormSheet } from '../moderation/ReasonFormSheet';

interface ReportFormSheetProps<Reason> {
  title: string;
  subtitle: string;
  sentMessage: string;
  reasons: RadioOption<Reason>[];
  sendReport: (report: { reason: Reason; note: string }) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a reason and a note, to report a player or a game. */
export function ReportFormSheet<Reason extends string>(
  props: ReportFormSheetProps<Reason>,
): ReactNode {
  const { title, subtitle, sentMessage, reasons, sendReport, onClose } = props;
  const { t } = useTranslation();
  const { mutate, isPending, isSuccess, error } = useMutation({ mutationFn: sendReport });
  const [reason, setReason] = useState<Reason | null>(null);
  const [note, setNote] = useState('');

  if (isSuccess) {
    return (
      <Sheet
        isVisible
        title={t('friends.report.sent.title')}
        footer={<Button label={t('common.done')} onPress={onClose} />}
        onClose={onClose}
      >
        <Text color="textSecondary" role="alert">
          {sentMessage}
        </Text>
      </Sheet>
    );
  }

  return (
    <ReasonFormSheet
      title={title}
      subtitle={subtitle}
      submitButton={{
        label: t('friends.report.submit'),
        isDisabled: reason === null,
        isLoading: isPending,
        onPress: () => reason && mutate({ reason, note }),
      }}
      error={error}
      hasTypedText={note.trim() !== ''}
      discardQuestion={t('friends.report.discard', { returnObjects: true })}
      onClose={onClose}
    >
      <RadioGroup
        accessibilityLabel={t('friends.report.reason')}
        options={reasons}
        value={reason}
        onChange={setReason}
      />
      <TextField
        label={t('friends.report.note')}
        value={note}
        maxLength={REPORT_NOTE_MAX_LENGTH}
        returnKeyType="done"
        onChangeText={setNote}
      />
    </ReasonFormSheet>
  );
}
