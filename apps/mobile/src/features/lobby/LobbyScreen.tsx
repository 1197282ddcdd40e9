import type { Seat } from '@card-table/protocol';
import { useState, type ReactNode } from 'react';

import { Columns, sizes, SplitScreen, useScreenAwake, useWindowLayout } from '../../ui';
import { PlayerSheet } from '../friends/PlayerSheet';
import { TallyPanel } from '../gameNight/TallyPanel';
import { DisplaysPanel, WaitingPlayersPanel } from '../gameNight/VisitorPanels';
import { InviteFriendsSheet } from '../invites/InviteFriendsSheet';
import { BotOfferSheet } from './BotOfferSheet';
import { ChangeGamePanel } from './ChangeGamePanel';
import { GuestActions } from './GuestActions';
import { HostActions } from './HostActions';
import { InvitePanel } from './InvitePanel';
import type { BotOffer, Lobby } from './lobby';
import { LobbyHeader } from './LobbyHeader';
import { OfflineBanner } from './OfflineBanner';
import { GameRulesPanel, HouseRulesPanel } from './RulesPanels';
import { SeatList } from './SeatList';
import { SeatSheet } from './SeatSheet';

interface SeatSelection {
  seat: Seat;
  /** Fixed at selection, since iOS cannot present one modal while it dismisses another. */
  hasHostControls: boolean;
}

export function LobbyScreen({ lobby }: { lobby: Lobby }): ReactNode {
  // A phone that locks loses its socket, and its player would miss the start.
  useScreenAwake();
  const { table, isHost, isOffline } = lobby;
  const { isTablet, width, height } = useWindowLayout();
  const [selection, setSelection] = useState<SeatSelection | null>(null);
  const [isInviting, setIsInviting] = useState(false);
  const [botOffer, setBotOffer] = useState<BotOffer | null>(null);

  // The sheet closes when the seat changes hands, so that it never acts on another player.
  const managedSeat = table.seats.find(
    (seat) => seat.index === selection?.seat.index && seat.player?.id === selection.seat.player?.id,
  );
  if (selection && !managedSeat) setSelection(null);
  const selectSeat = (seat: Seat): void => setSelection({ seat, hasHostControls: isHost });

  const people = (
    <>
      <SeatList lobby={lobby} onSelectSeat={selectSeat} />
      <WaitingPlayersPanel controls={lobby} />
      <TallyPanel table={table} />
    </>
  );
  const settings = (
    <>
      <HouseRulesPanel controls={lobby} />
      <ChangeGamePanel lobby={lobby} />
      {table.displays.some((display) => display.isApproved) && <DisplaysPanel controls={lobby} />}
    </>
  );

  return (
    <>
      <SplitScreen
        maxPortraitWidth={sizes.contentWidth}
        header={<LobbyHeader lobby={lobby} />}
        first={<InvitePanel controls={lobby} onInviteFriends={() => setIsInviting(true)} />}
        second={
          <>
            {isTablet && height >= width ? (
              <Columns left={people} right={settings} />
            ) : (
              <>
                {people}
                {settings}
              </>
            )}
            {isTablet && <GameRulesPanel controls={lobby} />}
          </>
        }
        footer={
          <>
            {isOffline && <OfflineBanner />}
            {isHost && <HostActions lobby={lobby} onOfferBots={setBotOffer} />}
            {!isHost && <GuestActions lobby={lobby} />}
          </>
        }
      />
      {managedSeat?.player && !selection?.hasHostControls && (
        <PlayerSheet player={managedSeat.player} onClose={() => setSelection(null)} />
      )}
      {managedSeat && selection?.hasHostControls && (
        <SeatSheet lobby={lobby} seat={managedSeat} onClose={() => setSelection(null)} />
      )}
      {isInviting && <InviteFriendsSheet table={table} onClose={() => setIsInviting(false)} />}
      {botOffer && (
        <BotOfferSheet lobby={lobby} offer={botOffer} onClose={() => setBotOffer(null)} />
      )}
    </>
  );
}
