import { SUIT_INKS, type FacePalette, type SuitDesignId } from '../../src/ui/cards/facePalettes';
import { fitToSquare, type Square } from './svg';

/** Every symbol is drawn in a square of this size. */
const SYMBOL_SIZE = 100;

const SHAPES = {
  spades:
    'M50 3C66 24 94 38 94 59c0 12-9 20-20 20-8 0-15-4-20-11 1 12 5 20 13 28H33c8-8 12-16 13-28-5 7-12 11-20 11C15 79 6 71 6 59 6 38 34 24 50 3z',
  hearts:
    'M50 92C22 68 4 52 4 31 4 17 15 7 28 7c10 0 18 6 22 15C54 13 62 7 72 7c13 0 24 10 24 24 0 21-18 37-46 61z',
  diamonds: 'M50 2Q66 29 88 50 66 71 50 98 34 71 12 50 34 29 50 2z',
  clubs:
    'M50 4a21 21 0 0 1 16 35 21.5 21.5 0 1 1-12 29c1 12 5 20 13 28H33c8-8 12-16 13-28a21.5 21.5 0 1 1-12-29A21 21 0 0 1 50 4z',
  star: 'M50 9l13 26 29 4-21 21 5 29-26-14-26 14 5-29L8 39l29-4z',
};

export type Shape = keyof typeof SHAPES;

const coinRays = [0, 45, 90, 135].map(
  (angle) =>
    `<path d="M50 22Q58 50 50 78 42 50 50 22z" fill="#B9770E" transform="rotate(${angle} 50 50)"/>`,
);

const LATIN_SYMBOLS = {
  swords: (color: string) => `<g transform="rotate(35 50 50)">
    <path d="M50-8l10 16v58H40V8z" fill="${color}"/>
    <path d="M50 4v60" stroke="#9CC2EA" stroke-width="2.5"/>
    <rect x="25" y="65" width="50" height="9" rx="4.5" fill="#D9A032"/>
    <rect x="45" y="73" width="10" height="20" fill="#C62F2A"/>
    <circle cx="50" cy="97" r="8" fill="#D9A032"/>
    </g>`,
  cups: (
    color: string,
  ) => `<path d="M16 8h68c0 28-10 44-28 49v19c8 3 16 8 19 18H25c3-10 11-15 19-18V57C26 52 16 36 16 8z" fill="${color}"/>
    <path d="M17 20h66l-2 9H19z" fill="#E6B450"/>
    <rect x="38" y="61" width="24" height="8" rx="4" fill="#E6B450"/>`,
  batons: (color: string) => `<g transform="rotate(30 50 50)">
    <path d="M34 12c0-20 32-20 32 0 0 24-8 56-10 88-1 7-11 7-12 0-2-32-10-64-10-88z" fill="${color}"/>
    <path d="M63 36c10-10 19-8 23-6-3 10-13 15-24 13zM39 56c-10-9-18-7-22-5 3 9 13 14 23 12z" fill="#5BAA63"/>
    <path d="M42 78h16l-1 8H43z" fill="#E6B450"/>
    </g>`,
  coins: () => `<circle cx="50" cy="50" r="46" fill="#E6B450" stroke="#B9770E" stroke-width="6"/>
    <circle cx="50" cy="50" r="33" fill="none" stroke="#B9770E" stroke-width="3"/>
    ${coinRays.join('')}
    <circle cx="50" cy="50" r="7" fill="#C62F2A"/>`,
};

export function drawShape(shape: Shape, color: string, square: Square): string {
  const roundedCorners = `stroke="${color}" stroke-width="9" stroke-linejoin="round"`;
  const path = `<path d="${SHAPES[shape]}" fill="${color}" ${shape === 'star' ? roundedCorners : ''}/>`;
  return fitToSquare(path, SYMBOL_SIZE, square);
}

type DrawSymbol = (square: Square, color: string) => string;

export interface SuitDesign {
  id: SuitDesignId;
  /** Selects the court figures. */
  suit: 'S' | 'H' | 'D' | 'C';
  color: string;
  /** `symbolColor` defaults to `color`. */
  drawSymbol: (square: Square, symbolColor?: string) => string;
}

function createFrenchSymbol(shape: Shape): DrawSymbol {
  return (square, color) => drawShape(shape, color, square);
}

function createLatinSymbol(name: keyof typeof LATIN_SYMBOLS): DrawSymbol {
  return (square, color) => fitToSquare(LATIN_SYMBOLS[name](color), SYMBOL_SIZE, square);
}

const SUIT_SYMBOLS: [SuitDesignId, SuitDesign['suit'], DrawSymbol][] = [
  ['spades', 'S', createFrenchSymbol('spades')],
  ['hearts', 'H', createFrenchSymbol('hearts')],
  ['diamonds', 'D', createFrenchSymbol('diamonds')],
  ['clubs', 'C', createFrenchSymbol('clubs')],
  ['blueDiamonds', 'D', createFrenchSymbol('diamonds')],
  ['greenClubs', 'C', createFrenchSymbol('clubs')],
  ['swords', 'S', createLatinSymbol('swords')],
  ['cups', 'H', createLatinSymbol('cups')],
  ['coins', 'D', createLatinSymbol('coins')],
  ['batons', 'C', createLatinSymbol('batons')],
];

export function listSuitDesigns(palette: FacePalette): SuitDesign[] {
  return SUIT_SYMBOLS.map(([id, suit, draw]) => {
    const color = palette[SUIT_INKS[id]];
    return {
      id,
      suit,
      color,
      drawSymbol: (square, symbolColor = color) => draw(square, symbolColor),
    };
  });
}
