import type { PegboardArea } from '@card-table/engine';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text, colors, radii, shadows, spacing } from '../../../ui';
import { getRectStyle, type Rect } from '../layout/geometry';
import { useMessageContext } from '../text/MessageText';
import { listSides } from '../text/playerNames';

const WOOD_COLOR = '#5B3A1E';
const HOLE_COLOR = '#24150A';
const PEG_COLORS = [colors.accent, '#7FB2F5', colors.danger];
const NAME_WIDTH = 58;
const SCORE_WIDTH = 28;
const PEG_SIZE = 12;
const POINTS_PER_HOLE = 5;

/** One hole stands for five points, which keeps a lane legible at a phone's width. */
const Holes = memo(function Holes({
  width,
  targetScore,
}: {
  width: number;
  targetScore: number;
}): ReactNode {
  const pitch = (width * POINTS_PER_HOLE) / targetScore;
  const y = PEG_SIZE / 2;
  return (
    <Svg width={width + PEG_SIZE} height={PEG_SIZE}>
      <Line
        {...{ x1: y, y1: y, x2: width + y, y2: y }}
        stroke={HOLE_COLOR}
        strokeWidth={4}
        strokeLinecap="round"
        strokeDasharray={[0.01, pitch - 0.01]}
      />
    </Svg>
  );
});

export function Pegboard({ area, rect }: { area: PegboardArea; rect: Rect }): ReactNode {
  const { t, players, seatIndex } = useMessageContext();
  const { scores, previousScores, targetScore } = area;
  const laneWidth = rect.width - NAME_WIDTH - SCORE_WIDTH - PEG_SIZE - 2 * spacing.md;
  const getLeft = (score = 0): number => (laneWidth * Math.min(score, targetScore)) / targetScore;

  return (
    <View style={[getRectStyle(rect), styles.board]}>
      {listSides(t, players, { seatIndex, sideCount: scores.length }).map(
        ({ sideIndex, name }, index) => {
          const backgroundColor = PEG_COLORS[index];
          return (
            <View key={sideIndex} accessible style={styles.lane}>
              <Text
                variant="caption"
                numberOfLines={1}
                allowFontScaling={false}
                style={styles.name}
              >
                {name}
              </Text>
              <View>
                <Holes width={laneWidth} targetScore={targetScore} />
                <View
                  style={[
                    styles.peg,
                    styles.backPeg,
                    { backgroundColor, left: getLeft(previousScores[sideIndex]) },
                  ]}
                />
                <View style={[styles.peg, { backgroundColor, left: getLeft(scores[sideIndex]) }]} />
              </View>
              <Text
                variant="captionStrong"
                align="right"
                isTabular
                allowFontScaling={false}
                style={styles.score}
              >
                {scores[sideIndex]}
              </Text>
            </View>
          );
        },
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: {
    justifyContent: 'space-evenly',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: WOOD_COLOR,
    boxShadow: shadows.card,
  },
  lane: { flexDirection: 'row', alignItems: 'center' },
  name: { width: NAME_WIDTH },
  score: { width: SCORE_WIDTH },
  peg: {
    position: 'absolute',
    width: PEG_SIZE,
    height: PEG_SIZE,
    borderRadius: radii.pill,
    boxShadow: shadows.card,
  },
  backPeg: { opacity: 0.55, transform: [{ scale: 0.7 }] },
});
