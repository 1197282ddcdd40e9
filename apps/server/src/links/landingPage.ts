// The page behind a share link, for a phone that does not open it in the app. `html` escapes
// every interpolated value, which covers the names of the host and of a custom game.
import { APP_SCHEME, getJoinPath, isSeatOccupied, type TableView } from '@card-table/protocol';
import { html, raw } from 'hono/html';
import type { AppLinkConfig } from '../config';
import { BACKGROUND_COLOR, LANDING_STYLES } from './landingStyles';

export type Html = ReturnType<typeof html>;

const RED = '#C62F2A';
const BLACK = '#1B2230';
const FAN_CARDS = [
  {
    rank: 'Q',
    angle: -17,
    color: RED,
    suitPath: 'M50 2Q66 29 88 50 66 71 50 98 34 71 12 50 34 29 50 2z',
  },
  {
    rank: 'K',
    angle: 0,
    color: BLACK,
    suitPath:
      'M50 3C66 24 94 38 94 59c0 12-9 20-20 20-8 0-15-4-20-11 1 12 5 20 13 28H33c8-8 12-16 13-28-5 7-12 11-20 11C15 79 6 71 6 59 6 38 34 24 50 3z',
  },
  {
    rank: 'A',
    angle: 17,
    color: RED,
    suitPath:
      'M50 92C22 68 4 52 4 31 4 17 15 7 28 7c10 0 18 6 22 15C54 13 62 7 72 7c13 0 24 10 24 24 0 21-18 37-46 61z',
  },
];

function renderCardFan(): Html {
  const cards = FAN_CARDS.map(
    ({ rank, angle, color, suitPath }) =>
      html`<g transform="rotate(${angle} 110 190) translate(70 2)" fill="${color}">
        <rect width="80" height="112" rx="8" />
        <text x="16" y="27" text-anchor="middle">${rank}</text>
        <path d="${suitPath}" transform="translate(7 32) scale(.18)" />
        <path d="${suitPath}" transform="translate(29 60) scale(.44)" />
      </g>`,
  );
  return html`<svg class="fan" viewBox="0 0 220 136" aria-hidden="true">${cards}</svg>`;
}

/** `crazyEights` becomes "Crazy Eights". */
function formatGameName(gameId: string): string {
  return gameId.replace(/[A-Z]/g, ' $&').replace(/^./, (initial) => initial.toUpperCase());
}

function renderStoreLinks({ appStoreUrl, playStoreUrl }: AppLinkConfig): Html | null {
  if (appStoreUrl === undefined && playStoreUrl === undefined) return null;
  return html`<nav class="stores" aria-label="Get the app">
    ${appStoreUrl && html`<a class="button" href="${appStoreUrl}">App Store</a>`}
    ${playStoreUrl && html`<a class="button" href="${playStoreUrl}">Google Play</a>`}
  </nav>`;
}

export function renderPage(
  title: string,
  description: string,
  panel: Html | null,
  actions: Html,
): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="${BACKGROUND_COLOR}" />
        <meta name="robots" content="noindex" />
        <meta property="og:site_name" content="Card Table" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        <title>${title} · Card Table</title>
        ${raw(`<style>${LANDING_STYLES}</style>`)}
      </head>
      <body>
        <main>
          <p class="brand">Card Table</p>
          <section class="mat">
            ${renderCardFan()}
            <h1>${title}</h1>
            <p>${description}</p>
            ${panel}
          </section>
          ${actions}
        </main>
      </body>
    </html>`;
}

export function renderInvitationPage(table: TableView, appLinks: AppLinkConfig): Html {
  const { code, seats } = table;
  const host = seats.find((seat) => seat.player?.id === table.hostId)?.player;
  const gameName = table.customGame?.name ?? formatGameName(table.gameId);
  const title = `${host?.displayName ?? 'A friend'} invites you to play ${gameName}`;
  const startedText = table.isQuickMatch
    ? 'This match has already started'
    : 'The game is under way, and you can still join';
  const description =
    table.status === 'playing'
      ? startedText
      : `${seats.filter(isSeatOccupied).length} of ${seats.length} seats taken`;
  const characters = Array.from(code, (character) => html`<span>${character}</span>`);
  const panel = html`<div class="code" role="img" aria-label="Table code ${code}">
    ${characters}
  </div>`;
  const actions = html`<a class="button primary" href="${APP_SCHEME}:/${getJoinPath(code)}"
      >Open in Card Table</a
    >
    <p class="note">New here? Install Card Table, tap Join and enter this code.</p>
    ${renderStoreLinks(appLinks)}`;
  return renderPage(title, description, panel, actions);
}

function renderProblemPage(title: string, description: string, appLinks: AppLinkConfig): Html {
  const actions = html`<a class="button primary" href="${APP_SCHEME}://">Open Card Table</a>
    ${renderStoreLinks(appLinks)}`;
  return renderPage(title, description, null, actions);
}

export function renderNotFoundPage(appLinks: AppLinkConfig): Html {
  return renderProblemPage(
    'Table not found',
    'It may have closed. Ask your friend for a new link.',
    appLinks,
  );
}

export function renderRateLimitedPage(appLinks: AppLinkConfig): Html {
  return renderProblemPage('Too many tries', 'Wait a minute, then open the link again.', appLinks);
}
