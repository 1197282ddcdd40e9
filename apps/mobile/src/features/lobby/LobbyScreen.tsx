import { getItem, type Game, type Rules } from '@card-table/engine';
import type { Seat, TableStateResponse, TableView } from '@card-table/protocol';
import { useState, type ReactNode } from 'react';

import { getGameText } from '../../i18n';
import { Columns, sizes, SplitScreen, useWindowLayout } from '../../ui';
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

export function LobbyScreen(props: LobbyScreenProps): ReactNode {
  const { game, rules, isOffline, onTableChange, onLeave } = props;
  const { table, joinUrl, seatIndex } = props.snapshot;
  const { isTablet, width, height } = useWindowLayout();
  const { send, isPending } = useTableRequest(table.id, onTableChange);
  const [selectedSeat, setSelectedSeat] = useState<Seat | null>(null);
  const [isInviting, setIsInviting] = useState(false);
  const [botOffer, setBotOffer] = useState<BotOffer | null>(null);

  const ownSeat = getItem(table.seats, seatIndex);
  const isHost = ownSeat.player?.id === table.hostId;
  const isBusy = isOffline || isPending;
  const lobby: Lobby = { game, rules, table, ownSeat, isHost, isBusy, send };
  // The sheet closes when the seat changes hands, so that it never acts on another player.
  const managedSeat = table.seats.find(
    (seat) => seat.index === selectedSeat?.index && seat.player?.id === selectedSeat.player?.id,
  );

  const seatList = <SeatList lobby={lobby} onSelectSeat={setSelectedSeat} />;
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
      {managedSeat?.player && !isHost && (
        <PlayerSheet player={managedSeat.player} onClose={() => setSelectedSeat(null)} />
      )}
      {managedSeat && isHost && (
        <SeatSheet lobby={lobby} seat={managedSeat} onClose={() => setSelectedSeat(null)} />
      )}
      {isInviting && <InviteFriendsSheet table={table} onClose={() => setIsInviting(false)} />}
      {botOffer && (
        <BotOfferSheet lobby={lobby} offer={botOffer} onClose={() => setBotOffer(null)} />
      )}
    </>
  );
}
