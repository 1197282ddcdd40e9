import Music from 'lucide-react-native/icons/music';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';

import { settings, updateSettings } from '../../state';
import { ToggleRow, useFeedback } from '../../ui';

/** The music, sound and vibration switches. Turning on either of the last two plays a sample. */
export function FeedbackToggles(): ReactNode {
  const { t } = useTranslation();
  const current = useSnapshot(settings);
  const { playSound, triggerHaptic } = useFeedback();

  return (
    <>
      <ToggleRow
        icon={Music}
        label={t('settings.music')}
        value={current.music}
        onChange={(music) => updateSettings({ music })}
      />
      <ToggleRow
        icon={Volume2}
        label={t('settings.sounds')}
        value={current.sounds}
        onChange={(sounds) => {
          updateSettings({ sounds });
          playSound('yourTurn');
        }}
      />
      <ToggleRow
        icon={Vibrate}
        label={t('settings.vibration')}
        value={current.vibration}
        onChange={(vibration) => {
          updateSettings({ vibration });
          triggerHaptic('yourTurn');
        }}
      />
    </>
  );
}
