import { getItem } from '@card-table/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  CardFan,
  Chip,
  Mat,
  radii,
  Sheet,
  spacing,
  useIsKeyboardVisible,
  useWindowLayout,
} from '../../../ui';
import { capitalizeText, getGroupName } from '../../game/cardLabels';
import { formatNumber } from '../../table/text/formatMessage';
import { createValueLookup, listCardsOfKey, setCardValue } from '../cardValueEdits';
import { FieldErrors } from '../controls/Notes';
import { StepperRow } from '../controls/StepperRow';
import type { Editor } from '../useEditor';

const COMMON_VALUES = [0, 1, 5, 10, 20, 50];
const CARD_WIDTH = 64;
const MAX_FAN_CARD_COUNT = 7;

interface ValueSheetProps {
  editor: Editor;
  /** A face, a rank or a suit that has a card in the deck. */
  valueKey: string;
  bounds: { min: number; max: number; step: number };
  onClose: () => void;
}

export function ValueSheet({ editor, valueKey, bounds, onClose }: ValueSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useWindowLayout();
  const isTyping = useIsKeyboardVisible();
  const hasPicture = !isShort && !isTyping;
  const { deckStyle, mat } = editor.game.catalog;
  const customRules = editor.content.rules;
  const cards = listCardsOfKey(customRules, valueKey);
  const values = cards.map(createValueLookup(customRules));
  const commonValues = COMMON_VALUES.filter((value) => value >= bounds.min && value <= bounds.max);
  const label = cards.length > 1 ? t('editor.values.each') : t('editor.values.points');
  const setValue = (value: number): void =>
    editor.setRules(setCardValue(customRules, valueKey, value));

  return (
    <Sheet
      isVisible
      title={capitalizeText(getGroupName(t, valueKey, deckStyle))}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {hasPicture && (
        <Mat matId={mat} style={styles.mat}>
          <CardFan
            cards={cards.slice(-MAX_FAN_CARD_COUNT)}
            cardWidth={CARD_WIDTH}
            deckStyle={deckStyle}
            stepDegrees={6}
          />
        </Mat>
      )}
      <StepperRow label={label} value={getItem(values, 0)} bounds={bounds} onChange={setValue} />
      <FieldErrors problems={editor.problems} fields={['cardValues']} />
      <View role="radiogroup" accessibilityLabel={label} style={styles.chips}>
        {commonValues.map((commonValue) => (
          <Chip
            key={commonValue}
            label={formatNumber(commonValue)}
            isSelected={values.every((value) => value === commonValue)}
            onPress={() => setValue(commonValue)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  mat: { alignItems: 'center', paddingVertical: spacing.xl, borderRadius: radii.tile },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
