import { setup } from './setup';
import { shop } from './shop';
import { settings } from './settings';
import { history } from './history';
import { home } from './home';
import { gameNight } from './gameNight';
import { gamePage } from './gamePage';
import { catalog } from './catalog';
import { about } from './about';
import { account } from './account';
import { cards } from './cards';
import { collection } from './collection';
import { common } from './common';
import { community } from './community';
import { moderation } from './moderation';
import { customRules } from './customRules';
import { games } from './games';
import { messages } from './messages';
import { table } from './table';
import { editor } from './editor';
import { errors } from './errors';
import { myGames } from './myGames';
import { ruleDifferences } from './ruleDifferences';
import { fairness } from './fairness';
import { friends } from './friends';
import { invites } from './invites';
import { join } from './join';
import { lobby } from './lobby';
import { profile } from './profile';
import { progress } from './progress';
import { quickMatch } from './quickMatch';
import { leaderboards, statistics } from './rankings';
import { result } from './result';
import { update } from './update';

export const en = {
  cards,
  collection,
  common,
  community,
  moderation,
  customRules,
  games,
  messages,
  table,
  setup,
  shop,
  settings,
  history,
  home,
  gameNight,
  gamePage,
  catalog,
  about,
  account,
  editor,
  errors,
  myGames,
  ruleDifferences,
  fairness,
  friends,
  invites,
  join,
  lobby,
  profile,
  progress,
  quickMatch,
  leaderboards,
  statistics,
  result,
  update,
} as const;
