import { REPORT_NOTE_MAX_LENGTH } from '@card-table/protocol';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api';
import {
  Button,
  ConfirmDialog,
  RadioGroup,
  Sheet,
  Text,
  TextField,
  type RadioOption,
} from '../../ui';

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
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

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

  const footer = (
    <>
      {error && (
        <Text variant="caption" color="danger" align="center" role="alert">
          {getErrorMessage(error)}
        </Text>
      )}
      <Button
        label={t('friends.report.submit')}
        isDisabled={reason === null}
        isLoading={isPending}
        onPress={() => reason && mutate({ reason, note })}
      />
    </>
  );

  return (
    <Sheet
      isVisible
      title={title}
      subtitle={subtitle}
      footer={footer}
      onClose={note.trim() === '' ? onClose : () => setIsConfirmingDiscard(true)}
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
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        isDestructive
        title={t('friends.report.discard.title')}
        message={t('friends.report.discard.message')}
        confirmLabel={t('friends.report.discard.action')}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
