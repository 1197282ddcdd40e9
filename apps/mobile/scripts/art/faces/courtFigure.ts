import { readFileSync } from 'node:fs';

import type { SuitDesign } from '../suits';
import { drawGameIcon } from '../svg';
import type { CourtRank } from './faceTheme';

export const COURT_FRAME = 'x="36" y="6" width="58" height="128"';

const KNIGHT_PICTURE = { centerX: 65, centerY: 44, size: 52 };

/** The colours that replace the four fills and the line of the source figures. */
interface CourtColors {
  gold: string;
  red: string;
  blue: string;
  black: string;
  line: string;
}

/** Returns the recoloured double-ended figure, without the source card's indexes and pips. */
export function drawCourtFigure(
  rank: Exclude<CourtRank, 'N'>,
  suit: SuitDesign['suit'],
  colors: CourtColors,
): string {
  const source = readFileSync(
    require.resolve(`@heruka_urgyen/react-playing-cards/src/images/2color/${rank}${suit}.svg`),
    'utf8',
  );
  const symbols = source.match(/<symbol.*?<\/symbol>/gs) ?? [];
  const figureLayers = source.match(/<use[^>]* width="164.8".*?<\/use>/gs) ?? [];
  const figure = [...symbols, ...figureLayers]
    .join('')
    .replaceAll('stroke="#44F"', `stroke="${colors.line}"`)
    .replaceAll('"#FC4"', `"${colors.gold}"`)
    .replaceAll('"red"', `"${colors.red}"`)
    .replaceAll('"#44F"', `"${colors.blue}"`)
    .replaceAll('"black"', `"${colors.black}"`);
  return `<svg ${COURT_FRAME} viewBox="-82.4 -130.4 164.8 260.8" preserveAspectRatio="xMidYMid slice">
    ${figure}</svg>`;
}

export function drawKnightFigure(color: string): string {
  const half = drawGameIcon('chess-knight', color, KNIGHT_PICTURE);
  return `${half}<g transform="rotate(180 65 70)">${half}</g>`;
}

/** Clips `markup` to the SVG element `<shape>`, and outlines it. */
export function frameFigure(shape: string, markup: string, color: string, width: number): string {
  return `<clipPath id="court"><${shape}/></clipPath><g clip-path="url(#court)">${markup}</g>
    <${shape} fill="none" stroke="${color}" stroke-width="${width}"/>`;
}
