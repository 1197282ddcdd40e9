import { Hono } from 'hono';
import type { HttpEnvironment } from '../http/environment';
import { getPageLocale } from '../pages/pageLocale';
import { pageMiddleware } from '../pages/pageMiddleware';
import type { Services } from '../services';
import { ARTICLE_PAGES, renderArticlePage } from './articlePage';

export function createLegalRoutes({ config }: Services): Hono<HttpEnvironment> {
  const routes = new Hono<HttpEnvironment>();
  for (const page of ARTICLE_PAGES) {
    routes.get(page.path, pageMiddleware, (context) =>
      context.html(renderArticlePage(getPageLocale(context), page, config.contactEmail)),
    );
  }
  return routes;
}
