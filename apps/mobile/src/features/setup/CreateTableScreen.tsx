import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api';
import { Button, Text } from '../../ui';
import type { GameSubject } from '../game/gameSubject';
import { useCreateTable } from '../lobby';
import { useFlushDraft } from '../myGames/useMyGames';
import { SetupForm } from './SetupForm';
import { TurnTimerChoice } from './TurnTimerChoice';
import { useSetup } from './useSetup';

export function CreateTableScreen({ game, custom }: GameSubject): ReactNode {
  const { t } = useTranslation();
  const state = useSetup(game, { custom });
  const creation = useCreateTable();
  const flush = useMutation({ mutationFn: useFlushDraft() });
  const { seatCount, houseRules, turnTimeoutSeconds } = state.setup;
  const errorMessage = flush.error ? getErrorMessage(flush.error) : creation.errorMessage;

  function openTable(): void {
    const request = { gameId: game.id, seatCount, turnTimeoutSeconds };
    if (!custom) {
      creation.createTable({ ...request, houseRules, houseRuleSetName: state.houseRuleSetName });
      return;
    }
    // The table plays the server's copy of a draft, which must first equal the device's.
    const customGameId = custom.customGame.id;
    flush.mutate(customGameId, {
      onSuccess: () => creation.createTable({ ...request, customGameId }),
    });
  }

  const footer = (
    <>
      {errorMessage !== null && (
        <Text variant="captionStrong" color="danger" align="center" role="alert">
          {errorMessage}
        </Text>
      )}
      <Button
        label={t('setup.openTable')}
        isLoading={flush.isPending || creation.isCreating}
        onPress={openTable}
      />
    </>
  );

  return (
    <SetupForm state={state} isSolo={false} footer={footer}>
      <TurnTimerChoice
        value={turnTimeoutSeconds}
        onChange={(seconds) => state.updateSetup({ turnTimeoutSeconds: seconds })}
      />
    </SetupForm>
  );
}
