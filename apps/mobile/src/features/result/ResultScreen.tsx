import type { Player } from '@card-table/protocol';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import {
  Button,
  colors,
  getSizeClass,
  Panel,
  RadialBackground,
  SplitScreen,
  useFeedback,
  useWindowLayout,
} from '../../ui';
import { VerifyShuffleScreen } from '../fairness/VerifyShuffleScreen';
import { PlayerSheet } from '../friends/PlayerSheet';
import { ReplayButton } from '../history/ReplayButton';
import { XpBadge } from '../progress/XpBadge';
import { ScoreSheet, type TableSession } from '../table';
import { useBackHandler } from '../table/useBackHandler';
import { getOutcome, isVictory } from './matchOutcome';
import { ResultFooter } from './ResultFooter';
import { ResultHero } from './ResultHero';
import { ResultTiles } from './ResultTiles';

const VICTORY_GLOW = ['#3F3C1C', '#1D2518', colors.background];
const NEUTRAL_GLOW = ['#1C4535', '#12281F', colors.background];

/** Each ends within a row, which shows that more rounds follow. */
const MAX_ROWS_HEIGHTS = { short: 64, compact: 102, phone: 131, tablet: 360 };

const MIN_FULL_FOOTER_SIDE = 360;

interface ResultScreenProps {
  session: TableSession;
  /** The id under which the match earns XP and has a replay. Omit for a test match. */
  matchId?: string;
  durationMs?: number;
  /** The primary action, which differs between solo and online play. */
  rematchAction: ReactNode;
  /** Shown under the score sheet. */
  panel?: ReactNode;
}

/** The End of game screen. */
export function ResultScreen(props: ResultScreenProps): ReactNode {
  const { session, matchId, durationMs, rematchAction, panel } = props;
  const { t } = useTranslation();
  const layout = useWindowLayout();
  const isLandscape = layout.width > layout.height;
  const { playSound, triggerHaptic } = useFeedback();
  const { players } = useSnapshot(session.state);
  const [isVerifying, setIsVerifying] = useState(false);
  const [selectedPlayer, setSelectedPlayer] = useState<Player | null>(null);
  const { view } = session.getUpdate();
  const hasWon = isVictory(getOutcome(view));

  useEffect(() => {
    if (!hasWon) return;
    playSound('win');
    triggerHaptic('win');
  }, [hasWon, playSound, triggerHaptic]);

  const stopVerifying = (): void => setIsVerifying(false);
  useBackHandler(isVerifying ? stopVerifying : session.leave);

  if (isVerifying) {
    return (
      <VerifyShuffleScreen loadEvidence={session.loadShuffleEvidence} onClose={stopVerifying} />
    );
  }

  const tiles = (
    <ResultTiles
      gameId={session.game.id}
      view={view}
      matchId={matchId}
      otherPlayers={session.online?.listOtherPlayers() ?? []}
      onSelectPlayer={setSelectedPlayer}
    />
  );
  // A small screen scrolls the button with the scores, which a taller footer would hide.
  const hasFooterRoom =
    !rematchAction || Math.min(layout.width, layout.height) >= MIN_FULL_FOOTER_SIDE;
  const verifyButton = (
    <Button
      label={t('fairness.title')}
      variant="secondary"
      size={layout.isNarrow ? 'compact' : 'regular'}
      icon={ShieldCheck}
      iconColor="success"
      onPress={() => setIsVerifying(true)}
    />
  );
  return (
    <>
      <SplitScreen
        background={
          <View style={isLandscape ? styles.leftHalf : styles.topHalf}>
            <RadialBackground colors={hasWon ? VICTORY_GLOW : NEUTRAL_GLOW} radius={56} />
          </View>
        }
        first={
          <>
            <ResultHero
              game={session.game}
              customName={session.customGame?.name}
              view={view}
              players={players}
              durationMs={durationMs}
            />
            {isLandscape && tiles}
            {!isLandscape && getSizeClass(layout) === 'compact' && <XpBadge matchId={matchId} />}
          </>
        }
        second={
          <>
            <Panel style={isLandscape && styles.fullHeightPanel}>
              <ScoreSheet
                view={view}
                players={players}
                maxRowsHeight={MAX_ROWS_HEIGHTS[layout.isShort ? 'short' : getSizeClass(layout)]}
              />
              {matchId !== undefined && <ReplayButton matchId={matchId} />}
            </Panel>
            {panel}
            {!isLandscape && tiles}
            {!hasFooterRoom && verifyButton}
          </>
        }
        footer={
          <ResultFooter
            rematchAction={rematchAction}
            verifyButton={hasFooterRoom && verifyButton}
            onLeave={session.leave}
          />
        }
      />
      {selectedPlayer && (
        <PlayerSheet player={selectedPlayer} onClose={() => setSelectedPlayer(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  topHalf: { ...StyleSheet.absoluteFill, bottom: '50%' },
  leftHalf: { ...StyleSheet.absoluteFill, right: '42%' },
  fullHeightPanel: { flexGrow: 1, justifyContent: 'center' },
});
