import { HIDDEN_CARD } from '@card-table/engine';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardFan, FittedText, Touchable, spacing } from '../../../ui';
import { getRectStyle, type Rect } from '../layout/geometry';
import { useMessageContext } from '../text/MessageText';
import { MAT_FONT_SCALE } from '../text/textScale';

const CARDS = [HIDDEN_CARD, HIDDEN_CARD];
const CARD_WIDTH = 30;

interface LastTrickButtonProps extends Rect {
  winnerIndex: number;
  showsLabel: boolean;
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
      {props.showsLabel && (
        <FittedText variant="caption" color="textOnMat" maxFontSizeMultiplier={MAT_FONT_SCALE}>
          {t('table.lastTrick')}
        </FittedText>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
