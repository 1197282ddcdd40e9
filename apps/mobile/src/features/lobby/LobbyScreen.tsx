import { getItem, type Game, type Rules } from '@card-table/engine';
import type { Seat, TableStateResponse, TableView } from '@card-table/protocol';
import { useState, type ReactNode } from 'react';

import { getGameText } from '../../i18n';
import { Columns, sizes, SplitScreen, useScreenAwake, useWindowLayout } from '../../ui';
import { PlayerSheet } from '../friends/PlayerSheet';
import { InviteFriendsSheet } from '../invites/InviteFriendsSheet';
import { BotOfferSheet } from './BotOfferSheet';
import { GuestActions } from './GuestActions';
import { HostActions } from './HostActions';
import { InvitePanel } from './InvitePanel';
import type { BotOffer, Lobby } from './lobby';
import { LobbyHeader } from './LobbyHeader';
import { OfflineBanner } from './OfflineBanner';
import { GameRulesPanel, HouseRulesPanel } from './RulesPanels';
import { SeatList } from './SeatList';
import { SeatSheet } from './SeatSheet';
import { useTableRequest } from './useTableRequest';

interface LobbyScreenProps {
  game: Game;
  rules: Rules;
  snapshot: TableStateResponse;
  isOffline: boolean;
  onTableChange: (table: TableView) => void;
  onLeave: () => void;
}

interface SeatSelection {
  seat: Seat;
  /** Fixed at selection, since iOS cannot present one modal while it dismisses another. */
  hasHostControls: boolean;
}

export function LobbyScreen(props: LobbyScreenProps): ReactNode {
  // A phone that locks loses its socket, and its player would miss the start.
  useScreenAwake();
  const { game, rules, isOffline, onTableChange, onLeave } = props;
  const { table, joinUrl, seatIndex } = props.snapshot;
  const { isTablet, width, height } = useWindowLayout();
  const { send, isPending } = useTableRequest(table.id, onTableChange);
  const [selection, setSelection] = useState<SeatSelection | null>(null);
  const [isInviting, setIsInviting] = useState(false);
  const [botOffer, setBotOffer] = useState<BotOffer | null>(null);

  const ownSeat = getItem(table.seats, seatIndex);
  const isHost = ownSeat.player?.id === table.hostId;
  const isBusy = isOffline || isPending;
  const lobby: Lobby = { game, rules, table, ownSeat, isHost, isBusy, send };
  // The sheet closes when the seat changes hands, so that it never acts on another player.
  const managedSeat = table.seats.find(
    (seat) => seat.index === selection?.seat.index && seat.player?.id === selection.seat.player?.id,
  );
  if (selection && !managedSeat) setSelection(null);
  const selectSeat = (seat: Seat): void => setSelection({ seat, hasHostControls: isHost });

  const seatList = <SeatList lobby={lobby} onSelectSeat={selectSeat} />;
  const houseRules = <HouseRulesPanel lobby={lobby} />;

  return (
    <>
      <SplitScreen
        maxPortraitWidth={sizes.contentWidth}
        header={<LobbyHeader lobby={lobby} onLeave={onLeave} />}
        first={
          <InvitePanel
            code={table.code}
            joinUrl={joinUrl}
            gameName={getGameText(game.id).name}
            onInviteFriends={() => setIsInviting(true)}
          />
        }
        second={
          <>
            {isTablet && height >= width ? (
              <Columns left={seatList} right={houseRules} />
            ) : (
              <>
                {seatList}
                {houseRules}
              </>
            )}
            {isTablet && <GameRulesPanel lobby={lobby} />}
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
