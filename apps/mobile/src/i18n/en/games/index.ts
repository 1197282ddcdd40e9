import type { GameText } from '../../gameText';
import * as textsByGameId from './allGames';

export const games: Record<string, GameText> = { ...textsByGameId };
