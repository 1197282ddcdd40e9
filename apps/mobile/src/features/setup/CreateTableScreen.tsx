import type { Game } from '@card-table/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '../../ui';
import { useCreateTable } from '../lobby';
import { SetupForm } from './SetupForm';
import { TurnTimerChoice } from './TurnTimerChoice';
import { useSetup } from './useSetup';

export function CreateTableScreen({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  const state = useSetup(game);
  const { createTable, isCreating, errorMessage } = useCreateTable();
  const { seatCount, houseRules, turnTimeoutSeconds } = state.setup;

  const footer = (
    <>
      {errorMessage !== null && (
        <Text variant="captionStrong" color="danger" align="center" role="alert">
          {errorMessage}
        </Text>
      )}
      <Button
        label={t('setup.openTable')}
        isLoading={isCreating}
        onPress={() => createTable({ gameId: game.id, seatCount, houseRules, turnTimeoutSeconds })}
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
