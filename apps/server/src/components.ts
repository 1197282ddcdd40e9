import { AccountService } from './accounts/AccountService';
import { EmailCodeService } from './accounts/EmailCodeService';
import { SessionService } from './auth/SessionService';
import { GameReportService } from './community/GameReportService';
import { HostableGames } from './customGames/HostableGames';
import { OwnGameService } from './customGames/OwnGameService';
import { FriendService } from './friends/FriendService';
import { OnlineStatus } from './friends/OnlineStatus';
import { SafetyService } from './friends/SafetyService';
import { createClientAddressReader, type GetClientAddress } from './http/clientAddress';
import { createRateLimiters, type RateLimiters } from './http/RateLimiter';
import { InviteService } from './invites/InviteService';
import { LiveConnections } from './live/LiveConnections';
import { Uptime } from './maintenance/Uptime';
import { MatchService } from './matches/MatchService';
import { createMoveAppender } from './matches/moveRepository';
import { GameModeration } from './moderation/GameModeration';
import { PlayerModeration } from './moderation/PlayerModeration';
import { NoticeSender } from './notices/NoticeSender';
import { Metrics } from './operations/Metrics';
import { Readiness } from './operations/Readiness';
import { QuickMatchService } from './quickMatch/QuickMatchService';
import type { Services } from './services';
import { HostService } from './tables/HostService';
import { MembershipService } from './tables/MembershipService';
import { createPositionLoader } from './tables/positionLoader';
import { PresenceService } from './tables/PresenceService';
import { TableCodeLookup } from './tables/TableCodeLookup';
import { TableStore } from './tables/TableStore';

/** The server's long-lived objects, as routes, sockets and sweeps use them. */
export interface Components extends Services {
  getClientAddress: GetClientAddress;
  rateLimiters: RateLimiters;
  uptime: Uptime;
  readiness: Readiness;
  metrics: Metrics;
  sessions: SessionService;
  emailCodes: EmailCodeService;
  accounts: AccountService;
  onlineStatus: OnlineStatus;
  liveConnections: LiveConnections;
  friends: FriendService;
  safety: SafetyService;
  tables: TableStore;
  tableCodes: TableCodeLookup;
  membership: MembershipService;
  presence: PresenceService;
  matches: MatchService;
  host: HostService;
  invites: InviteService;
  ownGames: OwnGameService;
  hostableGames: HostableGames;
  gameReports: GameReportService;
  gameModeration: GameModeration;
  playerModeration: PlayerModeration;
  quickMatch: QuickMatchService;
}

export function createComponents(services: Services): Components {
  const { config, database, clock, pubSub } = services;
  const rateLimiters = createRateLimiters(config.rateLimits, services.redis);
  const uptime = new Uptime(database, clock, pubSub);
  const notices = new NoticeSender(services);
  const hostableGames = new HostableGames(services, rateLimiters.rulesCheck);
  const tables = new TableStore(database, clock, pubSub);
  const appendMove = createMoveAppender(database);
  const matches = new MatchService({ ...services, tables, uptime, appendMove });
  const sessions = new SessionService(
    database,
    clock,
    pubSub,
    rateLimiters.guestCreation,
    config.sessionSecret,
  );
  const emailCodes = new EmailCodeService(services, rateLimiters);
  const onlineStatus = new OnlineStatus(services);
  const liveConnections = new LiveConnections(services, sessions);
  const loadPosition = createPositionLoader(database, () => liveConnections.size);
  const membership = new MembershipService(tables);
  return {
    ...services,
    getClientAddress: createClientAddressReader(config.trustedProxies),
    rateLimiters,
    uptime,
    sessions,
    readiness: new Readiness(services),
    metrics: new Metrics(),
    emailCodes,
    accounts: new AccountService(database, sessions, emailCodes, tables, pubSub),
    onlineStatus,
    liveConnections,
    friends: new FriendService(services, onlineStatus, rateLimiters),
    safety: new SafetyService(services, rateLimiters.report),
    tables,
    tableCodes: new TableCodeLookup(database, rateLimiters.failedLookup),
    membership,
    presence: new PresenceService(database, clock, tables, loadPosition),
    matches,
    host: new HostService(tables, matches),
    invites: new InviteService(services, membership),
    ownGames: new OwnGameService(services),
    hostableGames,
    gameReports: new GameReportService(services, notices),
    gameModeration: new GameModeration(services, notices),
    playerModeration: new PlayerModeration(services, membership, notices),
    quickMatch: new QuickMatchService(services, tables),
  };
}
