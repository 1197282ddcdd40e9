import { ERROR_STATUSES, getJoinPath } from '@card-table/protocol';
import { Hono } from 'hono';
import { readFileSync } from 'node:fs';
import type { Components } from '../components';
import { ApiError } from '../http/ApiError';
import type { HttpEnvironment } from '../http/environment';
import { getPageLocale } from '../pages/pageLocale';
import { pageMiddleware } from '../pages/pageMiddleware';
import { FONTS } from '../pages/pageStyles';
import { loadTable } from '../tables/tableRepository';
import { createAndroidAssociation, createAppleAssociation } from './associationFiles';
import { renderInvitationPage, renderProblemPage } from './landingPage';

const FONT_HEADERS = { 'Content-Type': 'font/ttf', 'Cache-Control': 'public, max-age=2592000' };

export function createLinkRoutes(components: Components): Hono<HttpEnvironment> {
  const { config, database, tableCodes, getClientAddress } = components;
  const { appLinks } = config;
  const routes = new Hono<HttpEnvironment>();

  routes.get(getJoinPath(':code'), pageMiddleware, async (context) => {
    context.header('Cache-Control', 'no-store');
    const locale = getPageLocale(context);
    try {
      const tableId = await tableCodes.findTableId(
        context.req.param('code') ?? '',
        getClientAddress(context),
      );
      if (tableId === undefined)
        return await context.html(
          renderProblemPage(locale, 'notFound', appLinks),
          ERROR_STATUSES.tableNotFound,
        );
      const table = await loadTable(database, tableId);
      return await context.html(renderInvitationPage(locale, table, appLinks));
    } catch (error) {
      if (!(error instanceof ApiError && error.detail.code === 'rateLimited')) throw error;
      return context.html(
        renderProblemPage(locale, 'rateLimited', appLinks),
        ERROR_STATUSES.rateLimited,
      );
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
