import type { WaitingPlayer } from '@card-table/protocol';
import Eye from 'lucide-react-native/icons/eye';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import {
  Button,
  colors,
  getSizeClass,
  IconButton,
  Panel,
  ScreenHeader,
  spacing,
  SplitScreen,
  Text,
  useWindowLayout,
} from '../../ui';
import { describeTableRules, getTableGameName, type TableControls } from '../lobby/lobby';
import { MatPanel } from '../lobby/MatPanel';
import { OfflineBanner } from '../lobby/OfflineBanner';
import { HouseRulesPanel } from '../lobby/RulesPanels';
import { ScoreSheet, type WatchedSession } from '../table';
import { BotSeatChoice } from './BotSeatChoice';
import { SeatGrid } from './SeatGrid';
import { TallyPanel } from './TallyPanel';
import { describeWait } from './waitingStatus';

const AVATAR_SIZES = { compact: 40, phone: 48, tablet: 72 };

interface WaitingRoomProps {
  controls: TableControls;
  waitingPlayer: WaitingPlayer;
  /** Null in the lobby, and until the cards are dealt. */
  session: WatchedSession | null;
  onWatch: () => void;
}

/** What a latecomer can do: ask for a bot's seat, watch, or wait for the next match. */
export function WaitingRoom(props: WaitingRoomProps): ReactNode {
  const { controls, waitingPlayer, session, onWatch } = props;
  const { game, table, isOffline, isBusy, send, leave } = controls;
  const { t } = useTranslation();
  const layout = useWindowLayout();
  const sizeClass = getSizeClass(layout);
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);

  const { seatRequest, hasPlayedMatch } = waitingPlayer;
  const { title, message } = describeWait(t, controls, waitingPlayer);
  const view = session?.getUpdate().view;
  const isInPlay = table.status === 'playing' && view !== undefined;
  const isPending = seatRequest?.status === 'pending';
  const canAsk = isInPlay && seatRequest === null && !hasPlayedMatch;
  const botSeats = canAsk ? table.seats.filter((seat) => seat.player === null) : [];
  const chosenSeat = botSeats.find((seat) => seat.index === chosenIndex) ?? botSeats[0];
  // On a small phone the grid would push the choice of a seat under the footer.
  const hasSeatGrid = sizeClass !== 'compact' || layout.isShort || !chosenSeat;
  const requestSeat = (seatIndex: number | null): void =>
    send((api) => api.requestTakeover({ seatIndex }));

  const header = (
    <ScreenHeader
      title={getTableGameName(table)}
      subtitle={describeTableRules(t, controls)}
      left={
        <IconButton
          icon={LogOut}
          accessibilityLabel={t('gameNight.waiting.leave')}
          onPress={leave}
        />
      }
    />
  );
  const status = (
    <MatPanel matId={game.catalog.mat} style={sizeClass !== 'compact' && styles.status}>
      <View aria-live="polite" style={styles.texts}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="textOnMat" align="center">
          {message}
        </Text>
        {isInPlay && hasPlayedMatch && (
          <Text variant="caption" color="textOnMat" align="center">
            {t('gameNight.waiting.hasPlayedMatch')}
          </Text>
        )}
      </View>
      {isPending && <ActivityIndicator aria-hidden color={colors.accent} />}
      {hasSeatGrid && <SeatGrid seats={table.seats} avatarSize={AVATAR_SIZES[sizeClass]} />}
    </MatPanel>
  );
  const details = (
    <>
      {view && chosenSeat && (
        <BotSeatChoice
          {...{ controls, botSeats }}
          scores={view.scores}
          selectedIndex={chosenSeat.index}
          onSelect={setChosenIndex}
        />
      )}
      {session && view && view.roundPoints.length > 0 && (
        <Panel title={t('table.scores.title')}>
          <ScoreSheet view={view} players={session.state.players} />
        </Panel>
      )}
      <TallyPanel table={table} />
      <View style={styles.rules}>
        <HouseRulesPanel controls={controls} />
      </View>
    </>
  );
  const footer = (
    <>
      {isOffline && <OfflineBanner />}
      {chosenSeat && (
        <Button
          label={t('gameNight.waiting.ask')}
          isDisabled={isBusy}
          onPress={() => requestSeat(chosenSeat.index)}
        />
      )}
      {isPending && (
        <Button
          label={t('gameNight.waiting.cancel')}
          variant="secondary"
          isDisabled={isBusy}
          onPress={() => requestSeat(null)}
        />
      )}
      {isInPlay ? (
        <Button
          label={t('gameNight.waiting.watch')}
          variant={chosenSeat || isPending ? 'secondary' : 'primary'}
          icon={Eye}
          onPress={onWatch}
        />
      ) : (
        <Button label={t('gameNight.waiting.leave')} variant="secondary" onPress={leave} />
      )}
    </>
  );

  return <SplitScreen header={header} first={status} second={details} footer={footer} />;
}

const styles = StyleSheet.create({
  status: { gap: spacing.lg, paddingVertical: spacing.xl },
  rules: { gap: spacing.md },
  texts: { gap: spacing.xs },
});
