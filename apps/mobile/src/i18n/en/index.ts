import { setup } from './setup';
import { settings } from './settings';
import { home } from './home';
import { gamePage } from './gamePage';
import { catalog } from './catalog';
import { about } from './about';
import { cards } from './cards';
import { common } from './common';
import { errors } from './errors';
import { join } from './join';
import { profile } from './profile';

export const en = {
  cards,
  common,
  setup,
  settings,
  home,
  gamePage,
  catalog,
  about,
  errors,
  join,
  profile,
} as const;
