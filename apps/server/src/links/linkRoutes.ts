import { ERROR_STATUSES, getJoinPath } from '@card-table/protocol';
import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import { readFileSync } from 'node:fs';
import type { Components } from '../components';
import { ApiError } from '../http/ApiError';
import type { HttpEnvironment } from '../http/environment';
import { loadTable } from '../tables/tableRepository';
import { createAndroidAssociation, createAppleAssociation } from './associationFiles';
import { renderInvitationPage, renderNotFoundPage, renderRateLimitedPage } from './landingPage';
import { FONTS } from './landingStyles';

const FONT_HEADERS = { 'Content-Type': 'font/ttf', 'Cache-Control': 'public, max-age=2592000' };

export const pageHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'none'"],
    styleSrc: ["'unsafe-inline'"],
    fontSrc: ["'self'"],
  },
});

export function createLinkRoutes(components: Components): Hono<HttpEnvironment> {
  const { config, database, tableCodes, getClientAddress } = components;
  const { appLinks } = config;
  const routes = new Hono<HttpEnvironment>();

  routes.get(getJoinPath(':code'), pageHeaders, async (context) => {
    context.header('Cache-Control', 'no-store');
    try {
      const tableId = await tableCodes.findTableId(
        context.req.param('code') ?? '',
        getClientAddress(context),
      );
      if (tableId === undefined)
        return await context.html(renderNotFoundPage(appLinks), ERROR_STATUSES.tableNotFound);
      return await context.html(renderInvitationPage(await loadTable(database, tableId), appLinks));
    } catch (error) {
      if (!(error instanceof ApiError && error.detail.code === 'rateLimited')) throw error;
      return context.html(renderRateLimitedPage(appLinks), ERROR_STATUSES.rateLimited);
    }
  });

  for (const { path, file } of FONTS) {
    const font = readFileSync(require.resolve(file));
    routes.get(path, (context) => context.body(font, 200, FONT_HEADERS));
  }

  routes.get('/.well-known/apple-app-site-association', (context) => {
    if (appLinks.appleTeamId === undefined) throw new ApiError('routeNotFound');
    return context.json(createAppleAssociation(appLinks.appleTeamId));
  });

  routes.get('/.well-known/assetlinks.json', (context) => {
    if (appLinks.androidFingerprints.length === 0) throw new ApiError('routeNotFound');
    return context.json(createAndroidAssociation(appLinks.androidFingerprints));
  });

  return routes;
}
