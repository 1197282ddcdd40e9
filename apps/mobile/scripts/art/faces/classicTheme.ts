import { cardColors } from '../../../src/ui/tokens';
import { drawGameIcon } from '../svg';
import { COURT_FRAME, drawCourtFigure, drawKnightFigure, frameFigure } from './courtFigure';
import type { FaceTheme } from './faceTheme';

const LARGE_SYMBOL = { centerX: 64, centerY: 102, size: 57 };
const PICTURE = { centerX: 60, centerY: 96, size: 68 };
const LINE_COLOR = '#27466E';

const COURT_COLORS = {
  gold: '#E6B450',
  red: cardColors.red,
  blue: LINE_COLOR,
  black: cardColors.black,
  line: LINE_COLOR,
};

/** Flat symbols and the traditional four-colour court figures. */
export const classicTheme: FaceTheme = {
  paper: '',
  drawPip: (suit) => suit.drawSymbol(LARGE_SYMBOL),
  drawCourt(rank, { suit, color }) {
    const figure =
      rank === 'N'
        ? `<rect ${COURT_FRAME} fill="#F6E7C4"/>${drawKnightFigure(color)}`
        : drawCourtFigure(rank, suit, COURT_COLORS);
    return frameFigure(`rect ${COURT_FRAME} rx="2"`, figure, LINE_COLOR, 0.7);
  },
  drawPicture: (iconName, color) => drawGameIcon(iconName, color, PICTURE),
};
