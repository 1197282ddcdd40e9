import { PRIVACY_PATH, TERMS_PATH } from '@card-table/protocol';
import { Hono } from 'hono';
import { html } from 'hono/html';
import type { HttpEnvironment } from '../http/environment';
import { renderPage, type Html } from '../links/landingPage';
import { pageHeaders } from '../links/linkRoutes';
import type { Services } from '../services';
import { PRIVACY_POLICY, TERMS, type LegalDocument } from './legalText';

function renderDocument({ title, summary, sections }: LegalDocument, contactEmail: string): Html {
  const article = html`<article>
    ${sections.map(
      ({ heading, text }) =>
        html`<h2>${heading}</h2>
          <p>${text}</p>`,
    )}
    <h2>Contact</h2>
    <p><a href="mailto:${contactEmail}">${contactEmail}</a></p>
  </article>`;
  return renderPage(title, summary, null, article);
}

export function createLegalRoutes({ config }: Services): Hono<HttpEnvironment> {
  const routes = new Hono<HttpEnvironment>();
  routes.get(TERMS_PATH, pageHeaders, (context) =>
    context.html(renderDocument(TERMS, config.contactEmail)),
  );
  routes.get(PRIVACY_PATH, pageHeaders, (context) =>
    context.html(renderDocument(PRIVACY_POLICY, config.contactEmail)),
  );
  return routes;
}
