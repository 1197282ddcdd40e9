import {
  DEFAULT_SETTINGS,
  allowJokers,
  refuse,
  type Customization,
} from '../../rules/custom/declaration';
import type { CheatOptions } from './rules';

export const customization: Customization<CheatOptions> = {
  settings: {
    ...DEFAULT_SETTINGS,
    jokerCount: allowJokers('wild'),
    trump: refuse('suitsDoNotMatter'),
    firstToEmptyHand: refuse('alreadyTheGoal'),
  },
};
