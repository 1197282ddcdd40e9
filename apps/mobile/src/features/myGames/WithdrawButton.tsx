import type { OwnGame, OwnGameResponse, VersionReference } from '@card-table/protocol';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { showErrorToast, useApi } from '../../api';
import { Button, ConfirmDialog, showToast } from '../../ui';
import { storeServerGame } from './libraryActions';
import { MY_GAMES_PATH } from './syncMyGames';

/** Returns the version in review, or else the one in the Community tab. */
export function findWithdrawableVersion({ status, version, liveVersion }: OwnGame): number | null {
  if (status === 'pending') return version;
  return liveVersion?.status === 'published' ? liveVersion.version : null;
}

interface WithdrawButtonProps {
  game: OwnGame;
  version: number;
  style: StyleProp<ViewStyle>;
}

export function WithdrawButton({ game, version, style }: WithdrawButtonProps): ReactNode {
  const { t } = useTranslation();
  const { request } = useApi();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, name, status } = game;
  const withdrawal = useMutation({
    mutationFn: (body: VersionReference) =>
      request<OwnGameResponse>('POST', `${MY_GAMES_PATH}/${id}/withdraw`, body),
    onSuccess(response) {
      storeServerGame(response.game);
      showToast({ message: t('myGames.withdraw.done', { name }), tone: 'success' });
    },
    onError: showErrorToast,
    onSettled: () => setIsConfirming(false),
  });

  return (
    <>
      <Button
        label={t('myGames.withdraw.action')}
        accessibilityLabel={t('myGames.withdraw.label', { name })}
        variant="secondary"
        size="small"
        onPress={() => setIsConfirming(true)}
        style={style}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        isLoading={withdrawal.isPending}
        title={t('myGames.withdraw.title', { name })}
        message={t(`myGames.withdraw.${status === 'pending' ? 'pending' : 'published'}Message`)}
        confirmLabel={t('myGames.withdraw.confirm')}
        onConfirm={() => withdrawal.mutate({ version })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
