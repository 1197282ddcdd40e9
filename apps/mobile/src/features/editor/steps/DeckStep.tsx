import {
  createRange,
  HIDDEN_CARD,
  listDeckFaces,
  repeatItem,
  SUITS,
  type Card,
} from '@card-table/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardFan, FittedText, getCardName, spacing, useWindowLayout } from '../../../ui';
import { CardTableau } from '../controls/CardTableau';
import { Hint, UnavailableNote } from '../controls/Notes';
import { SettingPanel } from '../controls/SettingPanel';
import { Stepper } from '../controls/Stepper';
import { sortRanksForDisplay, toggleCard, toggleRank, toggleSuit } from '../deckSelection';
import type { Editor } from '../useEditor';

const PICTURE_CARD_WIDTH = 26;
const MAX_PICTURE_CARD_COUNT = 4;

interface CountRowProps {
  editor: Editor;
  settingId: 'copyCount' | 'jokerCount';
}

function listPictureCards(settingId: CountRowProps['settingId'], count: number): Card[] {
  const cardCount = Math.min(MAX_PICTURE_CARD_COUNT, Math.max(1, Math.floor(count)));
  if (settingId === 'copyCount') return repeatItem(HIDDEN_CARD, cardCount);
  return createRange(cardCount).map((index) => `JK${index + 1}`);
}

function CountRow({ editor, settingId }: CountRowProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const declaration = editor.declarations[settingId];
  const count = editor.settings[settingId];
  const label = t(`editor.deck.${settingId}`);
  if (!declaration.isAvailable) {
    return <UnavailableNote label={label} reason={declaration.reason} />;
  }

  return (
    <View style={styles.row}>
      {!isNarrow && (
        <View style={[styles.picture, count === 0 && styles.absent]}>
          <CardFan
            cards={listPictureCards(settingId, count)}
            cardWidth={PICTURE_CARD_WIDTH}
            stepRatio={0.22}
          />
        </View>
      )}
      <FittedText variant="bodyStrong" style={styles.label}>
        {label}
      </FittedText>
      <Stepper
        label={label}
        value={count}
        bounds={declaration}
        onChange={(value) => editor.setSetting(settingId, value)}
      />
    </View>
  );
}

function CardsPanel({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const { game, settings, declarations, setRules } = editor;
  const customRules = editor.content.rules;
  const { ranks, suits, removedCards } = declarations;
  const offeredRanks = ranks.isAvailable ? ranks.values : settings.ranks;

  return (
    <SettingPanel
      editor={editor}
      title={t('editor.deck.cards')}
      settingIds={['ranks', 'suits', 'removedCards']}
      isTall
    >
      <Hint>{t('editor.deck.hint')}</Hint>
      {!ranks.isAvailable && (
        <UnavailableNote label={t('editor.deck.ranks')} reason={ranks.reason} />
      )}
      {!suits.isAvailable && (
        <UnavailableNote label={t('editor.deck.suits')} reason={suits.reason} />
      )}
      {!removedCards.isAvailable && (
        <UnavailableNote label={t('editor.deck.singleCards')} reason={removedCards.reason} />
      )}
      <CardTableau
        game={game}
        ranks={sortRanksForDisplay(customRules, offeredRanks)}
        suits={suits.isAvailable ? SUITS : settings.suits}
        deckCards={listDeckFaces(settings)}
        role="checkbox"
        getLabel={(card) => getCardName(t, card, game.catalog.deckStyle)}
        onPressCard={(card) => setRules(toggleCard(customRules, card))}
        onPressRank={
          ranks.isAvailable ? (rank) => setRules(toggleRank(customRules, rank)) : undefined
        }
        onPressSuit={
          suits.isAvailable ? (suit) => setRules(toggleSuit(customRules, suit)) : undefined
        }
      />
    </SettingPanel>
  );
}

export function DeckStep({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const { jokerCount } = editor.declarations;
  const hasJokers = jokerCount.isAvailable && editor.settings.jokerCount > 0;
  return (
    <>
      <SettingPanel
        editor={editor}
        title={t('editor.deck.size')}
        settingIds={['copyCount', 'jokerCount']}
        otherFields={['deck']}
      >
        <CountRow editor={editor} settingId="copyCount" />
        <CountRow editor={editor} settingId="jokerCount" />
        {hasJokers && <Hint>{t(`customRules.jokerRoles.${jokerCount.role}`)}</Hint>}
      </SettingPanel>
      <CardsPanel editor={editor} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  picture: { width: 48, alignItems: 'center' },
  absent: { opacity: 0.35 },
  label: { flex: 1 },
});
