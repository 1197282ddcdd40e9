import { GAMES } from '@card-table/engine';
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
const HAS_LATIN_GAME = GAMES.some((game) => game.catalog.deckStyle === 'latin');

export function CardSettings(): ReactNode {
  const { t } = useTranslation();
  const current = useSnapshot(settings);
  const fanProps = HAS_LATIN_GAME
    ? { cardWidth: 48, stepRatio: 0.42, stepDegrees: 5 }
    : { cardWidth: 60, stepRatio: 0.8, stepDegrees: 5 };

  return (
    <Panel title={t('settings.cards')}>
      <Mat style={styles.preview}>
        <CardFan cards={FRENCH_PREVIEW} {...fanProps} />
        {HAS_LATIN_GAME && <CardFan cards={LATIN_PREVIEW} deckStyle="latin" {...fanProps} />}
      </Mat>
      <ToggleRow
        icon={Palette}
        label={t('settings.fourColorDeck.label')}
        description={t('settings.fourColorDeck.description')}
        value={current.fourColorDeck}
        onChange={(fourColorDeck) => updateSettings({ fourColorDeck })}
      />
      {HAS_LATIN_GAME && (
        <ToggleRow
          icon={Swords}
          label={t('settings.latinSuits.label')}
          description={t('settings.latinSuits.description')}
          value={current.latinSuits}
          onChange={(latinSuits) => updateSettings({ latinSuits })}
        />
      )}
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
