import { drawSparkle, repeatRadially, translate } from '../patterns';
import { drawGameIcon } from '../svg';
import { COURT_FRAME, drawCourtFigure, drawKnightFigure, frameFigure } from './courtFigure';
import type { FaceTheme } from './faceTheme';

const GOLD = '#E9C46F';
const BEVELLED_FRAME = 'path d="M44 7H86l7 7V126l-7 7H44l-7-7V14z"';

/** Draws `content`, centred on the origin, in a ring of gold rays. */
function drawHalo(content: string): string {
  const rays = repeatRadially(
    20,
    '<path d="M0-29v-5"/><path d="M0-29v-2.5" transform="rotate(9)"/>',
  );
  const ring = `<g fill="none" stroke="${GOLD}" stroke-width="0.7">${rays}<circle r="27"/></g>`;
  return `${drawSparkle(79, 22, 6, GOLD)}${drawSparkle(66, 39, 3, GOLD)}${drawSparkle(85, 48, 2, GOLD)}
    ${translate(60, 99, ring + content)}`;
}

/** Dark paper with a gilt edge, and courts drawn in gold line. */
export const midnightTheme: FaceTheme = {
  paper: `<rect x="0.7" y="0.7" width="98.6" height="138.6" rx="9.3" fill="none" stroke="${GOLD}" stroke-width="1.4"/>`,
  drawPip: (suit) => drawHalo(suit.drawSymbol({ centerX: 0, centerY: 0, size: 37 })),
  drawCourt(rank, { suit, color }) {
    const colors = {
      gold: '#B98C36',
      red: `${color}B0`,
      blue: '#2F3F7A',
      black: '#0A0D1C',
      line: '#FBE3A1',
    };
    const figure = rank === 'N' ? drawKnightFigure(color) : drawCourtFigure(rank, suit, colors);
    return frameFigure(BEVELLED_FRAME, `<rect ${COURT_FRAME} fill="#1E2645"/>${figure}`, GOLD, 1);
  },
  drawPicture: (iconName, color) =>
    drawHalo(drawGameIcon(iconName, color, { centerX: 0, centerY: 0, size: 41 })),
};
