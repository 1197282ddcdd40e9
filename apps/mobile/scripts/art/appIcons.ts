import { cardColors, colors, matColors } from '../../src/ui/tokens';
import type { Asset } from '../asset';
import { drawShape } from './suits';
import { createImageAsset, type Canvas } from './svg';

const ICON_CANVAS: Canvas = { width: 256, height: 256, scale: 4, hasGradient: true };

/** Android may mask an adaptive icon to a circle of 61% of its width. */
const ADAPTIVE_SCALE = 0.62;
/** A notification icon is shown at 24 dp, so it fills its canvas. */
const NOTIFICATION_SCALE = 1.14;
const SPLASH_SCALE = 0.82;

interface FanStyle {
  paper: string;
  edge: string;
  edgeWidth: number;
  redInk: string;
  blackInk: string;
  /** Adds the shadows and the gold lines, which a silhouette omits. */
  hasDetail: boolean;
}

const LIGHT_STYLE: FanStyle = {
  paper: 'url(#paper)',
  edge: 'none',
  edgeWidth: 0,
  redInk: cardColors.red,
  blackInk: cardColors.black,
  hasDetail: true,
};

const DARK_STYLE: FanStyle = {
  paper: 'url(#darkPaper)',
  edge: 'url(#gold)',
  edgeWidth: 5,
  redInk: colors.danger,
  blackInk: 'url(#gold)',
  hasDetail: true,
};

const SILHOUETTE_STYLE: FanStyle = {
  paper: '#FFF',
  edge: '#000',
  edgeWidth: 11,
  redInk: '#000',
  blackInk: '#000',
  hasDetail: false,
};

const TINTED_STYLE: FanStyle = { ...SILHOUETTE_STYLE, paper: 'url(#grayPaper)' };

function defineGradient(id: string, topColor: string, bottomColor: string): string {
  return `<linearGradient id="${id}" x2="0" y2="1">
    <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>`;
}

const [FELT_CENTER, FELT_MIDDLE, FELT_EDGE] = matColors.green;

const DEFINITIONS = `<defs>
  ${defineGradient('paper', cardColors.paper, '#F1E7CE')}
  ${defineGradient('darkPaper', FELT_CENTER, FELT_EDGE)}
  ${defineGradient('grayPaper', '#FFF', '#B4B4B4')}
  ${defineGradient('gold', colors.accentLight, '#D99B2E')}
  <radialGradient id="felt" cy="0.34" r="0.8">
    <stop stop-color="#2FA078"/><stop offset="0.4" stop-color="${FELT_CENTER}"/>
    <stop offset="0.75" stop-color="${FELT_MIDDLE}"/><stop offset="1" stop-color="${FELT_EDGE}"/>
  </radialGradient>
  <filter id="blur" x="-30%" y="-30%" width="160%" height="160%">
    <feGaussianBlur stdDeviation="4.5"/></filter></defs>`;

const FELT = '<rect width="256" height="256" fill="url(#felt)"/>';
const BLACK_BACKGROUND = '<rect width="256" height="256"/>';
const ROUND_TABLE = `<circle r="124" fill="url(#felt)" stroke="url(#gold)" stroke-width="4"/>
  <circle r="115" fill="none" stroke="${colors.accent}" opacity="0.45"/>`;

function centerMarkup(markup: string, scale = 1): string {
  return `<g transform="translate(128 128) scale(${scale})">${markup}</g>`;
}

function drawCard(style: FanStyle, transform: string, content: string): string {
  const outline = 'x="-50" y="-70" width="100" height="140" rx="11"';
  const shadow = `<rect ${outline} transform="translate(0 4)" opacity="0.5" filter="url(#blur)"/>`;
  return `<g transform="${transform}">${style.hasDetail ? shadow : ''}
    <rect ${outline} fill="none" stroke="${style.edge}" stroke-width="${style.edgeWidth}"/>
    <rect ${outline} fill="${style.paper}"/>${content}</g>`;
}

function drawAceOfSpades({ blackInk, hasDetail }: FanStyle): string {
  const spade = drawShape('spades', blackInk, { centerX: 0, centerY: 0, size: 76 });
  if (!hasDetail) return spade;
  return `<rect x="-43" y="-63" width="86" height="126" rx="5.5" fill="none" stroke="url(#gold)"
    stroke-width="2"/>${spade}`;
}

function drawFan(style: FanStyle): string {
  const heart = drawShape('hearts', style.redInk, { centerX: -25, centerY: -44, size: 30 });
  const diamond = drawShape('diamonds', style.redInk, { centerX: 26, centerY: -43, size: 36 });
  const cards = [
    drawCard(style, 'translate(-47 1) rotate(-17) scale(0.9)', heart),
    drawCard(style, 'translate(47 1) rotate(17) scale(0.9)', diamond),
    drawCard(style, 'scale(1.1)', drawAceOfSpades(style)),
  ];
  return cards.join('');
}

/** Android tints these images, and reads only their alpha channel. */
function drawSilhouette(scale: number): string {
  return `<mask id="fan">${centerMarkup(drawFan(SILHOUETTE_STYLE), scale)}</mask>
    <rect width="256" height="256" fill="#FFF" mask="url(#fan)"/>`;
}

export function listAppIcons(): Asset[] {
  const images = {
    icon: FELT + centerMarkup(drawFan(LIGHT_STYLE)),
    // iOS draws its own background behind the dark icon, and takes the tinted one in grayscale.
    dark: centerMarkup(drawFan(DARK_STYLE)),
    tinted: BLACK_BACKGROUND + centerMarkup(drawFan(TINTED_STYLE)),
    foreground: centerMarkup(drawFan(LIGHT_STYLE), ADAPTIVE_SCALE),
    background: FELT,
    monochrome: drawSilhouette(ADAPTIVE_SCALE),
    splash: centerMarkup(ROUND_TABLE) + centerMarkup(drawFan(LIGHT_STYLE), SPLASH_SCALE),
    notification: drawSilhouette(NOTIFICATION_SCALE),
  };
  return Object.entries(images).map(([name, markup]) =>
    createImageAsset(name, ICON_CANVAS, DEFINITIONS + markup),
  );
}
