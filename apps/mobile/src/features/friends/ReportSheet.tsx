import { REPORT_NOTE_MAX_LENGTH, type Player, type PlayerReportReason } from '@card-table/protocol';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api';
import { Button, ConfirmDialog, Sheet, Text, TextField } from '../../ui';
import { useFriendsApi } from './friendsApi';
import { ReportReasons } from './ReportReasons';

export function ReportSheet({
  player,
  onClose,
}: {
  player: Player;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const api = useFriendsApi();
  const { mutate, isPending, isSuccess, error } = useMutation({ mutationFn: api.reportPlayer });
  const [reason, setReason] = useState<PlayerReportReason | null>(null);
  const [note, setNote] = useState('');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const name = player.displayName;

  if (isSuccess) {
    return (
      <Sheet
        isVisible
        title={t('friends.report.sent.title')}
        footer={<Button label={t('common.done')} onPress={onClose} />}
        onClose={onClose}
      >
        <Text color="textSecondary" role="alert">
          {t('friends.report.sent.message', { name })}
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
        onPress={() => reason && mutate({ userId: player.id, reason, note })}
      />
    </>
  );

  return (
    <Sheet
      isVisible
      title={t('friends.report.title', { name })}
      subtitle={t('friends.report.subtitle')}
      footer={footer}
      onClose={note.trim() === '' ? onClose : () => setIsConfirmingDiscard(true)}
    >
      <ReportReasons value={reason} onChange={setReason} />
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
