import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog } from '../../ui';
import type { GameSubject } from '../game/gameSubject';
import { useSavedSoloMatch, useStartSoloMatch } from '../solo/useSoloMatch';
import { BotLevelChoice } from './BotLevelChoice';
import { SetupForm } from './SetupForm';
import { useSetup } from './useSetup';

export function SoloSetupScreen({ game, custom }: GameSubject): ReactNode {
  const { t } = useTranslation();
  const state = useSetup(game, { custom });
  const savedMatch = useSavedSoloMatch();
  const startSoloMatch = useStartSoloMatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const { seatCount, houseRules, botLevel } = state.setup;

  function startMatch(): void {
    setIsConfirming(false);
    startSoloMatch({ game, custom, seatCount, houseRules, botLevel });
  }

  // Only one solo match is saved, so a new one replaces it.
  function requestStart(): void {
    if (savedMatch) setIsConfirming(true);
    else startMatch();
  }

  return (
    <SetupForm
      state={state}
      isSolo
      footer={<Button label={t('setup.startSolo')} onPress={requestStart} />}
    >
      <BotLevelChoice
        value={botLevel}
        onChange={(level) => state.updateSetup({ botLevel: level })}
      />
      {savedMatch && (
        <ConfirmDialog
          isVisible={isConfirming}
          isDestructive
          title={t('setup.replaceSolo.title')}
          message={t('setup.replaceSolo.message', { game: savedMatch.name })}
          confirmLabel={t('setup.replaceSolo.confirm')}
          onConfirm={startMatch}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </SetupForm>
  );
}
