import {
  getScatteredPoint,
  mirrorHorizontally,
  repeatMarkup,
  repeatRadially,
  translate,
} from '../patterns';
import { drawGameIcon } from '../svg';
import { COURT_FRAME, drawCourtFigure, drawKnightFigure, frameFigure } from './courtFigure';
import type { FaceTheme } from './faceTheme';

const SEPIA = '#5B3D22';
const TAN = '#D2AE6D';
const OVAL = 'rect x="38" y="8" width="54" height="124" rx="27"';

const FIBRES = repeatMarkup(90, (index) => {
  const { x, y } = getScatteredPoint(index, 90, 130);
  return translate(x + 5, y + 5, '<path d="M0 0q1 .6 2.4 0"/>', `rotate(${index * 67})`);
});

const AGED_EDGE = repeatMarkup(
  5,
  (index) => `<rect width="100" height="140" rx="10" stroke-width="${2 + index * 3}"/>`,
);

const SCROLL = mirrorHorizontally(
  `<path d="M0 0C4-8 14-9 17-4c2 4-4 6-5 2M0 0C1-6 2-9 0-13" fill="none" stroke="${SEPIA}" stroke-width="0.8" stroke-linecap="round"/>
  <path d="M3-8q1-6 7-6-1 5-7 6z" fill="${TAN}"/>`,
);

/** Draws `content`, centred on the origin, in a beaded oval under a scroll. */
function drawCartouche(content: string): string {
  const hatching = repeatMarkup(44, (index) => `<path d="M-30 ${index * 1.8 - 39}h60"/>`);
  const background = `<g stroke="${TAN}" stroke-width="0.5">${hatching}</g>`;
  const beads = repeatRadially(44, `<circle cy="-31" r="0.75" fill="${SEPIA}"/>`);
  return translate(
    62,
    96,
    `${frameFigure('ellipse rx="28" ry="33"', background, SEPIA, 0.9)}
    <g transform="scale(1 1.16)">${beads}</g>${translate(0, -38, SCROLL)}${content}`,
  );
}

/** Aged paper, cartouches, and courts printed in sepia and the suit's ink. */
export const heritageTheme: FaceTheme = {
  paper: `<clipPath id="card"><rect width="100" height="140" rx="10"/></clipPath>
    <g fill="none" stroke="#9A6B2A" clip-path="url(#card)">
    <g stroke-opacity="0.05">${AGED_EDGE}</g><g stroke-width="0.25" opacity="0.3">${FIBRES}</g></g>`,
  drawPip: (suit) => drawCartouche(suit.drawSymbol({ centerX: 0, centerY: 0, size: 41 })),
  drawCourt(rank, { suit, color }) {
    const colors = { gold: TAN, red: color, blue: '#9A7B52', black: SEPIA, line: SEPIA };
    const figure =
      rank === 'N'
        ? `<rect ${COURT_FRAME} fill="${TAN}" opacity="0.4"/>${drawKnightFigure(color)}`
        : drawCourtFigure(rank, suit, colors);
    const inset = `<g transform="translate(65 70) scale(0.93) translate(-65 -70)">${figure}</g>`;
    return `<rect x="36" y="6" width="58" height="128" rx="29" fill="none" stroke="${SEPIA}" stroke-width="0.4"/>
      ${frameFigure(OVAL, inset, SEPIA, 1)}`;
  },
  drawPicture: (iconName, color) =>
    drawCartouche(drawGameIcon(iconName, color, { centerX: 0, centerY: 0, size: 45 })),
};
