import { getFace, getRank, type Card } from '@card-table/engine';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCardName } from '../../../ui';
import { formatNumber } from '../../table/text/formatMessage';
import { createValueLookup, listValuedCards } from '../cardValueEdits';
import { CardTableau } from '../controls/CardTableau';
import { Hint } from '../controls/Notes';
import { SettingPanel } from '../controls/SettingPanel';
import { sortRanksForDisplay } from '../deckSelection';
import type { Editor } from '../useEditor';
import { UnavailableStep } from './UnavailableStep';
import { ValueSheet } from './ValueSheet';

export function ValuesStep({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const [valueKey, setValueKey] = useState<string | null>(null);
  const { game, settings } = editor;
  const declaration = editor.declarations.cardValues;
  if (!declaration.isAvailable) {
    const message = t(`customRules.reasons.${declaration.reason}`);
    return <UnavailableStep editor={editor} message={message} />;
  }

  const cards = listValuedCards(editor.content.rules);
  const getValue = createValueLookup(editor.content.rules);
  const getKey = declaration.scopes.includes('face') ? getFace : getRank;
  const hasSuitValues = declaration.scopes.includes('suit');
  const getLabel = (card: Card): string =>
    t('editor.values.cardLabel', {
      card: getCardName(t, card, game.catalog.deckStyle),
      value: getValue(card),
    });

  return (
    <SettingPanel
      editor={editor}
      title={t('editor.values.title')}
      settingIds={['cardValues']}
      isTall
    >
      <Hint>{t(hasSuitValues ? 'editor.values.hint' : 'editor.values.hintWithoutSuits')}</Hint>
      {declaration.unit === 'thirds' && <Hint>{t('customRules.thirdsHint')}</Hint>}
      <CardTableau
        game={game}
        ranks={sortRanksForDisplay(editor.content.rules, settings.ranks)}
        suits={settings.suits}
        deckCards={cards}
        role="button"
        getLabel={getLabel}
        getBadge={(card) => (getValue(card) === 0 ? undefined : formatNumber(getValue(card)))}
        onPressCard={(card) => setValueKey(getKey(card))}
        onPressRank={setValueKey}
        onPressSuit={hasSuitValues ? setValueKey : undefined}
      />
      {valueKey !== null && (
        <ValueSheet
          editor={editor}
          valueKey={valueKey}
          bounds={declaration}
          onClose={() => setValueKey(null)}
        />
      )}
    </SettingPanel>
  );
}
