import type { OptionSelection } from '@card-table/engine';
import type { JSONColumnType } from 'kysely';

export interface HouseRuleSetRow {
  user_id: string;
  id: string;
  game_id: string;
  name: string;
  overrides: JSONColumnType<OptionSelection>;
  created_at: Date;
}
