import { Migrator, type Migration } from 'kysely';
import * as createTables from './migrations/001_createTables';
import * as addAccounts from './migrations/002_addAccounts';
import * as addFriends from './migrations/003_addFriends';
import * as addInvites from './migrations/004_addInvites';
import * as addEntitlements from './migrations/005_addEntitlements';
import * as addProgress from './migrations/006_addProgress';
import * as addCosmetics from './migrations/007_addCosmetics';
import * as addRankings from './migrations/008_addRankings';
import * as addCustomGames from './migrations/009_addCustomGames';
import * as addHouseRuleSets from './migrations/010_addHouseRuleSets';
import * as addGameNight from './migrations/011_addGameNight';
import * as indexHistory from './migrations/012_indexHistory';
import * as indexExpiredRows from './migrations/013_indexExpiredRows';
import * as addOnlineUsers from './migrations/014_addOnlineUsers';
import * as indexStatistics from './migrations/015_indexStatistics';
import type { Database } from './schema';

/** Applied in key order. A released migration never changes. */
const MIGRATIONS: Record<string, Migration> = {
  '001_createTables': createTables,
  '002_addAccounts': addAccounts,
  '003_addFriends': addFriends,
  '004_addInvites': addInvites,
  '005_addEntitlements': addEntitlements,
  '006_addProgress': addProgress,
  '007_addCosmetics': addCosmetics,
  '008_addRankings': addRankings,
  '009_addCustomGames': addCustomGames,
  '010_addHouseRuleSets': addHouseRuleSets,
  '011_addGameNight': addGameNight,
  '012_indexHistory': indexHistory,
  '013_indexExpiredRows': indexExpiredRows,
  '014_addOnlineUsers': addOnlineUsers,
  '015_indexStatistics': indexStatistics,
};

/** Kysely holds an advisory lock meanwhile, so several processes can start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error !== undefined) throw new Error('Database migration failed', { cause: error });
}
