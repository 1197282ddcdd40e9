import { cards } from './cards';
import { common } from './common';
import { profile } from './profile';

export const en = {
  cards,
  common,
  profile,
} as const;
