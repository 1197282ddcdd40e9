import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services';
import { ListRow, showToast } from '../../ui';
import { usePlatformSignIn } from './usePlatformSignIn';

/** Opens the platform's achievements, or its sign-in for a player who is signed out. */
export function AchievementsRow(): ReactNode {
  const { t } = useTranslation();
  const { platformGames } = useServices();
  const { data: isSignedIn, refetch } = usePlatformSignIn();
  if (!platformGames.isAvailable) return null;

  async function signIn(): Promise<void> {
    if (await platformGames.requestSignIn()) await refetch();
    else showToast({ message: t('leaderboards.achievementsSettings') });
  }

  function handlePress(): void {
    const action = isSignedIn ? platformGames.showAchievements() : signIn();
    action.catch(() => {
      showToast({ message: t('leaderboards.achievementsFailed'), tone: 'danger' });
    });
  }

  return (
    <ListRow
      icon={Gamepad2}
      label={t('leaderboards.achievements')}
      description={isSignedIn === false ? t('leaderboards.achievementsSignIn') : undefined}
      onPress={handlePress}
    />
  );
}
