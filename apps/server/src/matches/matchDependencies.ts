import type { Uptime } from '../maintenance/Uptime';
import type { Services } from '../services';
import type { TableStore } from '../tables/TableStore';
import type { AppendMove } from './moveRepository';

export interface MatchDependencies extends Pick<
  Services,
  'database' | 'clock' | 'pubSub' | 'logger' | 'botPool' | 'paceScale'
> {
  tables: TableStore;
  uptime: Uptime;
  appendMove: AppendMove;
}
