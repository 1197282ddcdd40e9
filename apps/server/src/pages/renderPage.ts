// The frame of every web page. `html` escapes each interpolated value.
import { html, raw } from 'hono/html';
import type { PageLocale } from './pageLocale';
import { BACKGROUND_COLOR, PAGE_STYLES } from './pageStyles';
import type { Notice } from './text/pageText';

export type Html = ReturnType<typeof html>;

interface PageContent extends Notice {
  /** Shown on the mat, under the description. */
  panel?: Html;
  /** Shown below the mat. */
  body: Html;
}

const RED = '#C62F2A';
const BLACK = '#1B2230';
// Aces, because the index of a court card depends on the language.
const FAN_CARDS = [
  {
    angle: -17,
    color: RED,
    suitPath: 'M50 2Q66 29 88 50 66 71 50 98 34 71 12 50 34 29 50 2z',
  },
  {
    angle: 0,
    color: BLACK,
    suitPath:
      'M50 3C66 24 94 38 94 59c0 12-9 20-20 20-8 0-15-4-20-11 1 12 5 20 13 28H33c8-8 12-16 13-28-5 7-12 11-20 11C15 79 6 71 6 59 6 38 34 24 50 3z',
  },
  {
    angle: 17,
    color: RED,
    suitPath:
      'M50 92C22 68 4 52 4 31 4 17 15 7 28 7c10 0 18 6 22 15C54 13 62 7 72 7c13 0 24 10 24 24 0 21-18 37-46 61z',
  },
];

function renderCardFan(): Html {
  const cards = FAN_CARDS.map(
    ({ angle, color, suitPath }) =>
      html`<g transform="rotate(${angle} 110 190) translate(70 2)" fill="${color}">
        <rect width="80" height="112" rx="8" />
        <text x="16" y="27" text-anchor="middle">A</text>
        <path d="${suitPath}" transform="translate(7 32) scale(.18)" />
        <path d="${suitPath}" transform="translate(29 60) scale(.44)" />
      </g>`,
  );
  return html`<svg class="fan" viewBox="0 0 220 136" aria-hidden="true">${cards}</svg>`;
}

export function renderPage({ language }: PageLocale, content: PageContent): Html {
  const { title, description, panel, body } = content;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="${BACKGROUND_COLOR}" />
        <meta name="robots" content="noindex" />
        <meta property="og:site_name" content="Card Table" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        <title>${title} · Card Table</title>
        ${raw(`<style>${PAGE_STYLES}</style>`)}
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
          ${body}
        </main>
      </body>
    </html>`;
}
