import { translate } from '../patterns';
import { drawGameIcon } from '../svg';
import type { CourtRank, FaceTheme } from './faceTheme';

const WHITE = '#FFFFFF';
const YELLOW = '#FFC83D';
const SKIN = '#FFE1C7';
const INK = '#141828';

const BLOCK_SYMBOL = { centerX: 66, centerY: 105, size: 45 };
const BLOCK_PICTURE = { centerX: 65, centerY: 104, size: 54 };
const ROBE_SYMBOL = { centerX: 0, centerY: 52, size: 22 };
const PANEL = 'M38 0H90a10 10 0 0 1 10 10V130a10 10 0 0 1-10 10H38z';

/** Keeps the outline of a card whose block is as dark as the mat. */
const EDGE = `<rect x="0.7" y="0.7" width="98.6" height="138.6" rx="9.3" fill="none" stroke="${WHITE}" stroke-width="1.4"/>`;

function drawBlock(color: string): string {
  return `<path d="M100 54A86 86 0 0 0 14 140H90a10 10 0 0 0 10-10z" fill="${color}"/>${EDGE}`;
}

// Portraits are centred on the head.
const HEAD = `<rect x="-5" y="14" width="10" height="16" rx="5" fill="#F2BE9B"/>
  <rect x="-15" y="-18" width="30" height="38" rx="15" fill="${SKIN}"/>
  <path d="M-10-2q3 3 6 0M4-2q3 3 6 0M0 0v6h2.5" fill="none" stroke="${INK}" stroke-width="1.3" stroke-linecap="round"/>
  <g fill="#FF9C8F"><circle cx="-9" cy="6" r="3"/><circle cx="9" cy="6" r="3"/></g>`;

const PORTRAITS: Record<CourtRank, string> = {
  K: `<rect x="-20" y="-14" width="40" height="28" rx="6" fill="#D5DCE8"/>${HEAD}
    <path d="M-15 8Q-6 14 0 9 6 14 15 8 15 26 0 34-15 26-15 8z" fill="#D5DCE8"/>
    <path d="M-3.5 15h7a3.5 3.5 0 0 1-7 0z" fill="${INK}"/>
    <path d="M-18-11l-3-28 12 13 9-19 9 19 12-13-3 28z" fill="${YELLOW}"/>
    <circle cy="-19" r="3" fill="${WHITE}"/>`,
  Q: `<path d="M-22 26V-4a22 22 0 0 1 44 0v30z" fill="#F58A3C"/>${HEAD}
    <path d="M-17-3V-19H17V-3Q4-5 0-15-4-5-17-3z" fill="#F58A3C"/>
    <path d="M-4 12q4-2.5 8 0-4 5-8 0z" fill="#D61F3C"/>
    <path d="M-14-21l-4-14 10 6 8-11 8 11 10-6-4 14q-14-5-28 0z" fill="${YELLOW}"/>
    <g fill="${WHITE}"><circle cy="-43" r="2.6"/><circle cx="-19" cy="-38" r="2"/><circle cx="19" cy="-38" r="2"/>
    <circle cx="-16" cy="13" r="2.2"/><circle cx="16" cy="13" r="2.2"/></g>`,
  J: `<rect x="-19" y="-14" width="38" height="26" rx="7" fill="#B5683A"/>${HEAD}
    <path d="M-4 12q4 3.5 8 0" fill="none" stroke="${INK}" stroke-width="1.3" stroke-linecap="round"/>
    <path d="M4-20C2-34 10-45 24-46 24-32 16-23 4-20z" fill="${WHITE}"/>
    <path d="M-23-9C-22-30 14-34 20-13z" fill="${YELLOW}"/><circle cx="9" cy="-19" r="2.6" fill="#F58A3C"/>`,
  N: `<rect x="-5" y="14" width="10" height="16" rx="5" fill="#AAB5C9"/>
    <path d="M-2-22C-4-46 22-48 25-22 18-32 8-32 4-22z" fill="${YELLOW}"/>
    <path d="M-18-6a18 18 0 0 1 36 0V13L0 24-18 13z" fill="#E6EBF4"/>
    <path d="M0-24A18 18 0 0 1 18-6V13L0 24z" fill="#C2CBDC"/>
    <path d="M-12-4h24M-8 5v6M0 5v10M8 5v6" stroke="${INK}" stroke-width="3" stroke-linecap="round"/>`,
};

/** Solid blocks of the suit's colour, and geometric portraits. */
export const modernTheme: FaceTheme = {
  paper: '',
  drawPip: (suit) => drawBlock(suit.color) + suit.drawSymbol(BLOCK_SYMBOL, WHITE),
  drawCourt(rank, suit) {
    const robe = `<circle cy="-8" r="28" fill="${WHITE}" opacity="0.13"/>
      <path d="M-26 84V50a26 26 0 0 1 52 0v34z" fill="${WHITE}"/>
      <path d="M-17 30.3a26 26 0 0 1 34 0Q0 44-17 30.3zM-26 70h52v5h-52z" fill="${YELLOW}"/>
      ${suit.drawSymbol(ROBE_SYMBOL)}`;
    return `<path d="${PANEL}" fill="${suit.color}"/>${translate(69, 56, robe + PORTRAITS[rank])}${EDGE}`;
  },
  drawPicture: (iconName, color) => drawBlock(color) + drawGameIcon(iconName, WHITE, BLOCK_PICTURE),
};
