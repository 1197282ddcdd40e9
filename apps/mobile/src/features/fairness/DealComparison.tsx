import { getItem, type DealCheck, type DeckStyle } from '@card-table/engine';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Badge, Chip, Panel, spacing, useWindowLayout } from '../../ui';
import { CardStrip } from './CardStrip';

interface DealComparisonProps {
  /** At least one. */
  deals: DealCheck[];
  deckStyle: DeckStyle;
}

/** Shows one deal at a time, starting with the first that differs. */
export function DealComparison({ deals, deckStyle }: DealComparisonProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const [selectedDeal, setSelectedDeal] = useState(
    deals.find((deal) => !deal.isMatching) ?? getItem(deals, 0),
  );
  const { isMatching, cardCount, recordedCards, redealtCards } = selectedDeal;

  function getDealLabel({ roundIndex }: DealCheck, index: number): string {
    const isRedeal = deals[index - 1]?.roundIndex === roundIndex;
    return t(`fairness.deals.${isRedeal ? 'redeal' : 'round'}`, { number: roundIndex + 1 });
  }

  const badge = isMatching ? (
    <Badge tone="success" icon={Check} label={t('fairness.deals.matching', { count: cardCount })} />
  ) : (
    <Badge tone="danger" icon={X} label={t('fairness.deals.different')} />
  );

  return (
    <Panel title={t('fairness.deals.title')} accessory={!isNarrow && badge}>
      {isNarrow && <View style={styles.badgeLine}>{badge}</View>}
      {deals.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {deals.map((deal, index) => (
            <Chip
              key={deal.dealIndex}
              label={getDealLabel(deal, index)}
              isSelected={deal.dealIndex === selectedDeal.dealIndex}
              onPress={() => setSelectedDeal(deal)}
            />
          ))}
        </ScrollView>
      )}
      <CardStrip
        label={t('fairness.deals.recorded')}
        cards={recordedCards}
        comparedCards={redealtCards}
        deckStyle={deckStyle}
      />
      <CardStrip
        label={t('fairness.deals.redealt')}
        cards={redealtCards}
        comparedCards={recordedCards}
        deckStyle={deckStyle}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  badgeLine: { alignItems: 'flex-start' },
  chips: { gap: spacing.sm },
});
