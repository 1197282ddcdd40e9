import { groupBy, type DeckStyle, type Rules } from '@card-table/engine';
import Ban from 'lucide-react-native/icons/ban';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { colors, SuitSymbol } from '../../../ui';
import { getTrumpLabel } from '../../game/describeDifferences';
import { ChoiceTiles, type ChoiceTile } from '../controls/ChoiceTiles';
import { UnavailableNote } from '../controls/Notes';
import { SettingPanel } from '../controls/SettingPanel';
import type { Editor } from '../useEditor';
import { RankOrderPicker } from './RankOrderPicker';

const PICTURE_SIZE = 28;

function isSuit(trump: Rules['trump']): boolean {
  return trump !== 'none' && trump !== 'variable';
}

function TrumpPicture({
  trump,
  deckStyle,
}: {
  trump: Rules['trump'];
  deckStyle: DeckStyle;
}): ReactNode {
  if (trump === 'none') return <Ban size={PICTURE_SIZE} color={colors.textSecondary} />;
  if (trump === 'variable') return <Shuffle size={PICTURE_SIZE} color={colors.textSecondary} />;
  return <SuitSymbol suit={trump} size={PICTURE_SIZE} deckStyle={deckStyle} isOnDark />;
}

export function OrderStep({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const { rankOrder, trump } = editor.declarations;
  const { deckStyle } = editor.game.catalog;
  const createTile = (value: Rules['trump']): ChoiceTile<Rules['trump']> => ({
    value,
    label: getTrumpLabel(t, value, deckStyle),
    picture: <TrumpPicture trump={value} deckStyle={deckStyle} />,
  });

  return (
    <>
      <SettingPanel editor={editor} title={t('editor.order.title')} settingIds={['rankOrder']}>
        {rankOrder.isAvailable ? (
          <RankOrderPicker editor={editor} />
        ) : (
          <UnavailableNote reason={rankOrder.reason} />
        )}
      </SettingPanel>
      <SettingPanel editor={editor} title={t('editor.order.trump')} settingIds={['trump']}>
        {trump.isAvailable ? (
          <ChoiceTiles
            accessibilityLabel={t('editor.order.trump')}
            rows={[...groupBy(trump.values, isSuit).values()].map((row) => row.map(createTile))}
            value={editor.settings.trump}
            onChange={(value) => editor.setSetting('trump', value)}
          />
        ) : (
          <UnavailableNote reason={trump.reason} />
        )}
      </SettingPanel>
    </>
  );
}
