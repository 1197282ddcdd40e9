import { getGame } from '@card-table/engine';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../services';
import { saveSoloMatch, soloStore, type SavedMatch } from '../../state/soloMatch';
import { archiveSoloMatch } from '../history/soloHistory';
import { navigateHome } from '../lobby/tableNavigation';
import { canAdvanceChallenge } from '../progress/canAdvanceChallenge';
import { recordSoloMatch } from '../progress/recordActivity';
import { RematchButton } from '../result/RematchButton';
import { runIfUnlocked } from '../shop';
import { SOLO_SEAT_INDEX, getSoloMatchId } from './createSoloMatch';
import { LocalMatch } from './LocalMatch';
import { dealSoloMatch } from './useSoloMatch';

export function leaveSoloMatch(): void {
  saveSoloMatch(null);
  navigateHome();
}

/** Plays the saved solo match, which needs no server. */
export function SoloScreen(): ReactNode {
  const services = useServices();
  const [saved, setSaved] = useState(soloStore.state.saved);
  if (!saved) return <Redirect href="/" />;

  const { botLevel, customGame, isCommunityGame } = saved;
  const { gameId, rules, seatCount } = saved.match.config;
  const setup = { game: getGame(gameId), rules, seatCount, botLevel, customGame, isCommunityGame };

  function save(changed: SavedMatch): void {
    saveSoloMatch(changed);
    if (changed.match.phase !== 'finished') return;
    recordSoloMatch({ ...changed, id: getSoloMatchId(changed), seatIndex: SOLO_SEAT_INDEX });
    archiveSoloMatch(services.storage, changed);
  }

  function startRematch(): void {
    dealSoloMatch(services, setup);
    setSaved(soloStore.state.saved);
  }

  return (
    <LocalMatch
      key={getSoloMatchId(saved)}
      matchId={getSoloMatchId(saved)}
      saved={saved}
      save={save}
      leave={leaveSoloMatch}
      isChallengeAtStake={() => canAdvanceChallenge(saved.match.config)}
      resultAction={<RematchButton onPress={() => runIfUnlocked(setup, startRematch)} />}
    />
  );
}
