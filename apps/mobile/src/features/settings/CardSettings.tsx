import Palette from 'lucide-react-native/icons/palette';
import Swords from 'lucide-react-native/icons/swords';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio';

import { settings, updateSettings } from '../../state';
import { CardFan, Mat, Panel, radii, spacing, ToggleRow } from '../../ui';

const FRENCH_PREVIEW = ['AS', '10H', 'QC', '7D'];
const LATIN_PREVIEW = ['AD', '3H', 'NS', '7C'];
const FAN_PROPS = { cardWidth: 48, stepRatio: 0.42, stepDegrees: 5 };

export function CardSettings(): ReactNode {
  const { t } = useTranslation();
  const current = useSnapshot(settings);

  return (
    <Panel title={t('settings.cards')}>
      <Mat style={styles.preview}>
        <CardFan cards={FRENCH_PREVIEW} {...FAN_PROPS} />
        <CardFan cards={LATIN_PREVIEW} deckStyle="latin" {...FAN_PROPS} />
      </Mat>
      <ToggleRow
        icon={Palette}
        label={t('settings.fourColorDeck.label')}
        description={t('settings.fourColorDeck.description')}
        value={current.fourColorDeck}
        onChange={(fourColorDeck) => updateSettings({ fourColorDeck })}
      />
      <ToggleRow
        icon={Swords}
        label={t('settings.latinSuits.label')}
        description={t('settings.latinSuits.description')}
        value={current.latinSuits}
        onChange={(latinSuits) => updateSettings({ latinSuits })}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingTop: spacing.md,
    paddingBottom: spacing.lg + spacing.xs,
    borderRadius: radii.control,
  },
});
