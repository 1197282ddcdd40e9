import { HIDDEN_CARD } from '@card-table/engine';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardFan, Text, Touchable, spacing } from '../../../ui';
import { getRectStyle, type Rect } from '../layout/geometry';
import { useMessageContext } from '../text/MessageText';

const CARDS = [HIDDEN_CARD, HIDDEN_CARD];
const CARD_WIDTH = 30;

interface LastTrickButtonProps extends Rect {
  winnerIndex: number;
  onPress: () => void;
}

export const LastTrickButton = memo(function LastTrickButton(
  props: LastTrickButtonProps,
): ReactNode {
  const { t, players } = useMessageContext();
  return (
    <Touchable
      accessibilityLabel={t('table.lastTrick')}
      onPress={props.onPress}
      style={[getRectStyle(props), styles.button]}
    >
      <CardFan
        cards={CARDS}
        cardWidth={CARD_WIDTH}
        backId={players[props.winnerIndex]?.backId}
        stepRatio={0.12}
        stepDegrees={10}
      />
      <Text variant="caption" color="textOnMat" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {t('table.lastTrick')}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
