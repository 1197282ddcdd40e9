import type { GameText } from '../../gameText';
import { belote } from './belote';
import { briscola } from './briscola';
import { cheat } from './cheat';
import { coinche } from './coinche';
import { crazyEights } from './crazyEights';
import { cribbage } from './cribbage';
import { cuckoo } from './cuckoo';
import { durak } from './durak';
import { euchre } from './euchre';
import { ginRummy } from './ginRummy';
import { golf } from './golf';
import { hearts } from './hearts';
import { kems } from './kems';
import { ohHell } from './ohHell';
import { president } from './president';
import { rummy } from './rummy';
import { scopa } from './scopa';
import { spades } from './spades';
import { tarot } from './tarot';
import { thirtyOne } from './thirtyOne';
import { tressette } from './tressette';
import { war } from './war';

export const games: Record<string, GameText> = {
  belote,
  briscola,
  cheat,
  coinche,
  crazyEights,
  cribbage,
  cuckoo,
  durak,
  euchre,
  ginRummy,
  golf,
  hearts,
  kems,
  ohHell,
  president,
  rummy,
  scopa,
  spades,
  tarot,
  thirtyOne,
  tressette,
  war,
};
