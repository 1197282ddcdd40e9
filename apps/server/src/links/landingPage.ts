// The page behind a share link, for a phone that does not open it in the app. `html` escapes
// every interpolated value, which covers the names of the host and of a custom game.
import { APP_SCHEME, getJoinPath, isSeatOccupied, type TableView } from '@card-table/protocol';
import { html } from 'hono/html';
import type { AppLinkConfig } from '../config';
import type { PageLocale } from '../pages/pageLocale';
import { renderPage, type Html } from '../pages/renderPage';
import type { PageText } from '../pages/text/pageText';

function renderStoreLinks(text: PageText, appLinks: AppLinkConfig): Html | null {
  const { appStoreUrl, playStoreUrl } = appLinks;
  if (appStoreUrl === undefined && playStoreUrl === undefined) return null;
  return html`<nav class="stores" aria-label="${text.invitation.storeMenu}">
    ${appStoreUrl && html`<a class="button" href="${appStoreUrl}">App Store</a>`}
    ${playStoreUrl && html`<a class="button" href="${playStoreUrl}">Google Play</a>`}
  </nav>`;
}

function getTitle({ invitation, gameNames }: PageText, table: TableView): string {
  const host = table.seats.find((seat) => seat.player?.id === table.hostId)?.player;
  const gameName = table.customGame?.name ?? gameNames[table.gameId];
  if (gameName === undefined) throw new Error(`gameId "${table.gameId}" is not in gameNames`);
  return host
    ? invitation.formatTitle(host.displayName, gameName)
    : invitation.formatTitleWithoutHost(gameName);
}

function getStatus({ invitation }: PageText, { status, seats, isQuickMatch }: TableView): string {
  if (status === 'playing') return isQuickMatch ? invitation.started : invitation.startedAndOpen;
  return invitation.formatSeats(seats.filter(isSeatOccupied).length, seats.length);
}

export function renderInvitationPage(
  locale: PageLocale,
  table: TableView,
  appLinks: AppLinkConfig,
): Html {
  const { text } = locale;
  const { formatCodeLabel, openTable, installHint } = text.invitation;
  const appUrl = `${APP_SCHEME}:/${getJoinPath(table.code)}`;
  const characters = Array.from(table.code, (character) => html`<span>${character}</span>`);
  const panel = html`<div class="code" role="img" aria-label="${formatCodeLabel(table.code)}">
    ${characters}
  </div>`;
  const body = html`<a class="button primary" href="${appUrl}">${openTable}</a>
    <p class="note">${installHint}</p>
    ${renderStoreLinks(text, appLinks)}`;
  const title = getTitle(text, table);
  return renderPage(locale, { title, description: getStatus(text, table), panel, body });
}

export function renderProblemPage(
  locale: PageLocale,
  problem: 'notFound' | 'rateLimited',
  appLinks: AppLinkConfig,
): Html {
  const { invitation } = locale.text;
  const body = html`<a class="button primary" href="${APP_SCHEME}://">${invitation.openApp}</a>
    ${renderStoreLinks(locale.text, appLinks)}`;
  return renderPage(locale, { ...invitation[problem], body });
}
