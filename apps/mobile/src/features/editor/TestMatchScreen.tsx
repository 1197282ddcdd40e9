import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { saveTestMatch, testMatchStore } from '../../state/testMatches';
import { Button, navigateBack } from '../../ui';
import { LocalMatch } from '../solo';

function leaveTestMatch(): void {
  saveTestMatch(null);
  navigateBack();
}

/** Plays the saved test match above the screen that started it. It earns no progress. */
export function TestMatchScreen(): ReactNode {
  const { t } = useTranslation();
  const [saved] = useState(testMatchStore.state.saved);
  if (!saved) return <Redirect href="/my-games" />;

  return (
    <LocalMatch
      saved={saved}
      save={saveTestMatch}
      leave={leaveTestMatch}
      resultAction={<Button label={t('editor.finishTest')} onPress={leaveTestMatch} />}
    />
  );
}
