import type { CustomRulesField } from '@card-table/engine';
import type { LucideIcon } from 'lucide-react-native';
import Coins from 'lucide-react-native/icons/coins';
import Crown from 'lucide-react-native/icons/crown';
import Layers from 'lucide-react-native/icons/layers';
import PenLine from 'lucide-react-native/icons/pen-line';
import Send from 'lucide-react-native/icons/send';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';

// prettier-ignore
export const STEP_IDS = [
  'deck', 'values', 'order', 'deal', 'win', 'options', 'text', 'finish',
] as const;
export type StepId = (typeof STEP_IDS)[number];

export const STEP_ICONS: Record<StepId, LucideIcon> = {
  deck: Layers,
  values: Coins,
  order: Crown,
  deal: Users,
  win: Trophy,
  options: Sparkles,
  text: PenLine,
  finish: Send,
};

/** The step that shows each field, and its errors. */
export const FIELD_STEP_IDS: Record<CustomRulesField, StepId> = {
  baseGameId: 'finish',
  deck: 'deck',
  ranks: 'deck',
  suits: 'deck',
  removedCards: 'deck',
  copyCount: 'deck',
  jokerCount: 'deck',
  cardValues: 'values',
  rankOrder: 'order',
  trump: 'order',
  direction: 'deal',
  dealSize: 'deal',
  minSeatCount: 'deal',
  maxSeatCount: 'deal',
  winCondition: 'win',
  targetScore: 'win',
  roundCount: 'win',
  firstToEmptyHand: 'win',
  mostTricks: 'win',
  options: 'options',
};
