import { LIVE_PATH } from '@card-table/protocol';
import { Hono } from 'hono';
import { createDeletionRoutes } from './accounts/deletionRoutes';
import { createAuthRoutes } from './auth/authRoutes';
import { requireSession } from './auth/requireSession';
import { createCommunityRoutes } from './community/communityRoutes';
import type { Components } from './components';
import { createOwnGameRoutes, createSubmissionRoutes } from './customGames/ownGameRoutes';
import { createEntitlementRoutes } from './entitlements/entitlementRoutes';
import { createStoreNotificationRoutes } from './entitlements/storeNotificationRoutes';
import { createCosmeticRoutes } from './cosmetics/cosmeticRoutes';
import { createFriendRoutes, createSafetyRoutes } from './friends/friendRoutes';
import { createHouseRuleSetRoutes } from './houseRuleSets/houseRuleSetRoutes';
import { createHistoryRoutes } from './history/historyRoutes';
import { ApiError } from './http/ApiError';
import type { HttpEnvironment } from './http/environment';
import { createErrorHandler, respondWithError } from './http/errorHandler';
import { limitBodySize } from './http/limitBodySize';
import { createVersionMiddleware } from './http/protocolVersion';
import { refuseBody } from './http/refuseBody';
import { createInviteRoutes } from './invites/inviteRoutes';
import { createLegalRoutes } from './legal/legalRoutes';
import { createLeaderboardRoutes } from './leaderboards/leaderboardRoutes';
import { createLinkRoutes } from './links/linkRoutes';
import type { LiveEndpoint } from './live/LiveEndpoint';
import { createMatchRoutes } from './matches/matchRoutes';
import { createModerationRoutes } from './moderation/moderationRoutes';
import { createNoticeRoutes } from './notices/noticeRoutes';
import { createProbeRoutes } from './operations/probeRoutes';
import { createProgressRoutes } from './progress/progressRoutes';
import { createPushRoutes } from './push/pushRoutes';
import { createQuickMatchRoutes } from './quickMatch/quickMatchRoutes';
import { createHostRoutes, createMemberRoutes } from './tables/tableRoutes';
import { createStatisticsRoutes } from './statistics/statisticsRoutes';
import { createUserRoutes } from './users/userRoutes';

const AUTHENTICATED_PATHS = [
  '/me/*',
  '/tables/*',
  '/matches/*',
  '/inbox/*',
  '/quick-match',
  '/friends/*',
  '/leaderboards/*',
  '/blocks/*',
  '/player-reports',
  '/community/*',
  '/moderation/*',
  '/entitlements/*',
];

export function createApp(components: Components, live: LiveEndpoint): Hono<HttpEnvironment> {
  const app = new Hono<HttpEnvironment>();
  app.onError(createErrorHandler(components.logger));
  app.notFound((context) => respondWithError(context, new ApiError('routeNotFound')));

  app.get(LIVE_PATH, live.createHandler());

  app.use(components.metrics.middleware);
  for (const middleware of components.middleware) app.use(middleware);
  const requireVersion = createVersionMiddleware(components.config);
  for (const path of ['/auth/*', ...AUTHENTICATED_PATHS]) app.use(path, requireVersion);
  app.route('/me/games', createSubmissionRoutes(components));
  app.route('/', createStoreNotificationRoutes(components));
  app.use(limitBodySize);
  for (const path of AUTHENTICATED_PATHS) app.use(path, requireSession(components.sessions));

  app.delete('*', refuseBody);
  app.route('/', createProbeRoutes(components.readiness));
  app.route('/', createLinkRoutes(components));
  app.route('/', createDeletionRoutes(components));
  app.route('/auth', createAuthRoutes(components));
  app.route('/me', createUserRoutes(components));
  app.route('/tables', createMemberRoutes(components));
  app.route('/tables', createHostRoutes(components));
  app.route('/', createMatchRoutes(components));
  app.route('/friends', createFriendRoutes(components));
  app.route('/', createSafetyRoutes(components));
  app.route('/', createInviteRoutes(components));
  app.route('/me', createPushRoutes(components));
  app.route('/me', createCosmeticRoutes(components));
  app.route('/me', createStatisticsRoutes(components));
  app.route('/leaderboards', createLeaderboardRoutes(components));
  app.route('/quick-match', createQuickMatchRoutes(components));
  app.route('/me/house-rule-sets', createHouseRuleSetRoutes(components));
  app.route('/', createEntitlementRoutes(components));
  app.route('/me/games', createOwnGameRoutes(components));
  app.route('/community/games', createCommunityRoutes(components));
  app.route('/moderation', createModerationRoutes(components));
  app.route('/inbox/notices', createNoticeRoutes(components));
  app.route('/me/matches', createHistoryRoutes(components));
  app.route('/', createLegalRoutes(components));
  app.route('/', createProgressRoutes(components));
  return app;
}
