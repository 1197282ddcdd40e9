import { getItem, isSettingEdited, type Game, type Rules } from '@card-table/engine';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  colors,
  FittedText,
  Mat,
  radii,
  sizes,
  spacing,
  Touchable,
  useFeedback,
} from '../../../ui';
import type { StepId } from '../editorSteps';
import type { Problem } from '../listProblems';
import type { Editor } from '../useEditor';
import { createSampleDeal } from './createSampleDeal';
import { SampleTable } from './SampleTable';

const MAX_CARD_WIDTH = 68;
/** The width of a card in the hand, as a fraction of the preview's height. */
const CARD_WIDTH_RATIO = 0.34;
/** A lower area stays empty. */
const MIN_HEIGHT = 84;
/** A lower preview omits the message of a problem. */
const MIN_MESSAGE_HEIGHT = 130;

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

interface ProblemButtonProps {
  problem: Problem;
  hasMessage: boolean;
  onShowStep: (stepId: StepId) => void;
}

function ProblemButton({ problem, hasMessage, onShowStep }: ProblemButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityLabel={t('editor.preview.showProblem')}
      accessibilityHint={problem.message}
      onPress={() => onShowStep(problem.stepId)}
      style={[styles.fill, styles.problem]}
    >
      <View style={styles.problemTitle}>
        <CircleAlert size={sizes.icon} color={colors.danger} />
        <FittedText variant="heading" style={styles.problemLabel}>
          {t('editor.preview.invalid')}
        </FittedText>
      </View>
      {hasMessage && (
        <FittedText variant="caption" color="textOnMat" align="center" maxLineCount={4}>
          {problem.message}
        </FittedText>
      )}
    </Touchable>
  );
}

interface DealPreviewProps {
  editor: Editor;
  onShowStep: (stepId: StepId) => void;
}

/** A sample deal under the edited rules, or the problem that prevents one. It fills its parent. */
export function DealPreview({ editor, onShowStep }: DealPreviewProps): ReactNode {
  const [height, setHeight] = useState(0);
  const { game, rules, content } = editor;
  const [problem] = editor.problems;
  const isFull = isSettingEdited(content.rules, 'maxSeatCount');
  const cardWidth = Math.min(MAX_CARD_WIDTH, Math.round(height * CARD_WIDTH_RATIO));

  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)} style={styles.fill}>
      {height >= MIN_HEIGHT && (
        <Mat matId={game.catalog.mat} style={[StyleSheet.absoluteFill, styles.mat]}>
          {rules && (
            <RedealButton game={game} rules={rules} isFull={isFull} cardWidth={cardWidth} />
          )}
          {!rules && problem && (
            <ProblemButton
              problem={problem}
              hasMessage={height >= MIN_MESSAGE_HEIGHT}
              onShowStep={onShowStep}
            />
          )}
        </Mat>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mat: { borderRadius: radii.tile, borderWidth: 1, borderColor: colors.borderStrong },
  fill: { flex: 1 },
  problem: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.scrim,
  },
  problemTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  problemLabel: { flexShrink: 1 },
});
