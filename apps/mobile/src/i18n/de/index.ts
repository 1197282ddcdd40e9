// Model-translated, without a native speaker's review.
import type { Translation } from '../translation';
import { about } from './about';
import { account } from './account';
import { cards } from './cards';
import { catalog } from './catalog';
import { collection } from './collection';
import { common } from './common';
import { community } from './community';
import { customRules } from './customRules';
import { editor } from './editor';
import { errors } from './errors';
import { fairness } from './fairness';
import { friends } from './friends';
import { gameNight } from './gameNight';
import { gamePage } from './gamePage';
import { games } from './games';
import { history } from './history';
import { home } from './home';
import { invites } from './invites';
import { join } from './join';
import { lobby } from './lobby';
import { messages } from './messages';
import { moderation } from './moderation';
import { myGames } from './myGames';
import { profile } from './profile';
import { progress } from './progress';
import { quickMatch } from './quickMatch';
import { leaderboards, statistics } from './rankings';
import { result } from './result';
import { ruleDifferences } from './ruleDifferences';
import { settings } from './settings';
import { setup } from './setup';
import { shop } from './shop';
import { table } from './table';
import { update } from './update';

export const de: Translation = {
  about,
  account,
  cards,
  catalog,
  collection,
  common,
  community,
  customRules,
  editor,
  errors,
  fairness,
  friends,
  gameNight,
  gamePage,
  games,
  history,
  home,
  invites,
  join,
  leaderboards,
  lobby,
  messages,
  moderation,
  myGames,
  profile,
  progress,
  quickMatch,
  result,
  ruleDifferences,
  settings,
  setup,
  shop,
  statistics,
  table,
  update,
};
