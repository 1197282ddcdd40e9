import { getItem, isSettingEdited, type Game, type Rules } from '@card-table/engine';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  colors,
  Mat,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  useFeedback,
  useWindowLayout,
} from '../../../ui';
import type { StepId } from '../editorSteps';
import type { Editor } from '../useEditor';
import { createSampleDeal } from './createSampleDeal';
import { SampleTable } from './SampleTable';

const PHONE_SIZES = { height: 140, cardWidth: 48 };
const TABLET_SIZES = { height: 220, cardWidth: 68 };

interface RedealButtonProps {
  game: Game;
  rules: Rules;
  /** Shows the largest table instead of the usual one. */
  isFull: boolean;
  cardWidth: number;
}

function RedealButton({ game, isFull, cardWidth, ...props }: RedealButtonProps): ReactNode {
  const { t } = useTranslation();
  const { playSound } = useFeedback();
  const [dealNumber, setDealNumber] = useState(1);
  // The tapped control renders first, and the deal follows.
  const rules = useDeferredValue(props.rules);
  const seatCount = isFull ? Math.max(...rules.seatCounts) : getItem(rules.seatCounts, 0);
  const deal = useMemo(
    () => createSampleDeal(game, rules, seatCount, dealNumber),
    [game, rules, seatCount, dealNumber],
  );

  function dealAgain(): void {
    playSound('deal');
    setDealNumber(dealNumber + 1);
  }

  return (
    <Touchable
      accessibilityLabel={t('editor.preview.label', { count: deal.hand.length, seatCount })}
      onPress={dealAgain}
      style={styles.fill}
    >
      <View aria-hidden style={styles.fill}>
        <SampleTable game={game} rules={rules} deal={deal} cardWidth={cardWidth} />
      </View>
    </Touchable>
  );
}

interface DealPreviewProps {
  editor: Editor;
  onShowStep: (stepId: StepId) => void;
}

/** A sample deal under the edited rules, or the problem that prevents one. */
export function DealPreview({ editor, onShowStep }: DealPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { height, cardWidth } = useWindowLayout().isTablet ? TABLET_SIZES : PHONE_SIZES;
  const { game, rules, content } = editor;
  const [problem] = editor.problems;
  const isFull = isSettingEdited(content.rules, 'maxSeatCount');

  return (
    <Mat matId={game.catalog.mat} style={[styles.mat, { height }]}>
      {rules && <RedealButton game={game} rules={rules} isFull={isFull} cardWidth={cardWidth} />}
      {!rules && problem && (
        <Touchable
          accessibilityLabel={t('editor.preview.showProblem')}
          accessibilityHint={problem.message}
          onPress={() => onShowStep(problem.stepId)}
          style={[styles.fill, styles.problem]}
        >
          <View style={styles.problemTitle}>
            <CircleAlert size={sizes.icon} color={colors.danger} />
            <Text variant="heading">{t('editor.preview.invalid')}</Text>
          </View>
          <Text variant="caption" color="textOnMat" align="center" numberOfLines={3}>
            {problem.message}
          </Text>
        </Touchable>
      )}
    </Mat>
  );
}

const styles = StyleSheet.create({
  mat: { borderRadius: radii.tile, borderWidth: 1, borderColor: colors.borderStrong },
  fill: { flex: 1 },
  problem: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.scrim,
  },
  problemTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
