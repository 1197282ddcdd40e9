import { findGame, type Game } from '@card-table/engine';

import { getGameText } from '../../i18n';
import { useActiveTable } from '../lobby';
import { useSavedSoloMatch } from '../solo/useSoloMatch';

export interface ResumeTarget {
  game: Game;
  /** The name of a custom game, or else the game's own. */
  name: string;
  status: 'lobby' | 'playing' | 'finished' | 'solo';
  path: string;
}

/** Returns the matches that the player can return to: the online table, then the solo match. */
export function useResumeTargets(): ResumeTarget[] {
  const table = useActiveTable();
  const tableGame = table && findGame(table.gameId);
  const soloMatch = useSavedSoloMatch();
  const soloGame = soloMatch && findGame(soloMatch.gameId);

  const targets: ResumeTarget[] = [];
  if (tableGame && table.status !== 'closed') {
    const name = table.customGameName ?? getGameText(tableGame.id).name;
    targets.push({ game: tableGame, name, status: table.status, path: `/tables/${table.id}` });
  }
  if (soloGame)
    targets.push({ game: soloGame, name: soloMatch.name, status: 'solo', path: '/solo' });
  return targets;
}
