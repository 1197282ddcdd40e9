import type { Game, Rules } from '@card-table/engine';
import type { AccessRequest, CustomGame } from '@card-table/protocol';

import { getGameText } from '../../i18n';
import type { MyGame } from '../myGames/myGame';

export interface CustomSubject {
  customGame: CustomGame;
  rules: Rules;
  /** Null when the author is someone else. */
  myGame: MyGame | null;
}

/** What a game page or a setup form is about: a classic game, or a custom game based on `game`. */
export interface GameSubject {
  game: Game;
  custom?: CustomSubject;
}

export function getSubjectName({ game, custom }: GameSubject): string {
  return custom?.customGame.name ?? getGameText(game.id).name;
}

export function getSubjectPath({ game, custom }: GameSubject): string {
  return custom ? `/custom/${custom.customGame.id}` : `/games/${game.id}`;
}

export function getAccessRequest({ game, custom }: GameSubject): AccessRequest {
  return { game, isCommunityGame: custom?.myGame === null };
}
