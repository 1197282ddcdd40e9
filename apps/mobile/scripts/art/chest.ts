import { cardColors, colors } from '../../src/ui/tokens';
import type { Asset } from '../asset';
import { drawShape, type Shape } from './suits';
import { createImageAsset, type Canvas } from './svg';

const CANVAS: Canvas = { width: 240, height: 240, scale: 2.6, hasGradient: true };
const RAYS_CANVAS: Canvas = { width: 240, height: 240, scale: 2.4, hasGradient: true };
const RAY_COUNT = 14;

const DARK_WOOD = '#3A1E10';
const DEFINITIONS = `<defs>
  <linearGradient id="wood" x2="0" y2="1"><stop stop-color="#A45A2A"/><stop offset="1" stop-color="#63311A"/></linearGradient>
  <linearGradient id="gold" x2="0" y2="1"><stop stop-color="#FBE3A0"/><stop offset="1" stop-color="#D89A2B"/></linearGradient>
  <radialGradient id="light"><stop stop-color="#FFF4CF"/><stop offset="0.45" stop-color="${colors.accentLight}" stop-opacity="0.8"/>
    <stop offset="1" stop-color="${colors.accent}" stop-opacity="0"/></radialGradient></defs>`;

const LID_PATH = 'M34 132V108Q34 58 86 58H154Q206 58 206 108V132Z';

const BASE = `<ellipse cx="120" cy="214" rx="98" ry="9" fill="#000" opacity="0.3"/>
  <rect x="34" y="132" width="172" height="80" rx="10" fill="url(#wood)"/>
  <path d="M34 164H206M34 184H206" stroke="${DARK_WOOD}" stroke-width="2.5" opacity="0.45"/>
  <g fill="url(#gold)">
    <rect x="54" y="132" width="18" height="78"/><rect x="168" y="132" width="18" height="78"/>
    <rect x="29" y="131" width="182" height="13" rx="5"/><rect x="29" y="199" width="182" height="14" rx="6"/></g>
  <g fill="#94611A"><circle cx="63" cy="160" r="3"/><circle cx="63" cy="184" r="3"/>
    <circle cx="177" cy="160" r="3"/><circle cx="177" cy="184" r="3"/></g>`;

const CLOSED_LID = `<clipPath id="lid"><path d="${LID_PATH}"/></clipPath>
  <path d="${LID_PATH}" fill="url(#wood)"/>
  <g clip-path="url(#lid)">
    <path d="M34 80H206M34 100H206" stroke="${DARK_WOOD}" stroke-width="2.5" opacity="0.45"/>
    <rect x="82" y="65" width="76" height="6" rx="3" fill="#fff" opacity="0.2"/>
    <g fill="url(#gold)"><rect x="54" y="58" width="18" height="74"/><rect x="168" y="58" width="18" height="74"/></g></g>
  <g fill="#94611A"><circle cx="63" cy="84" r="3"/><circle cx="63" cy="105" r="3"/>
    <circle cx="177" cy="84" r="3"/><circle cx="177" cy="105" r="3"/></g>
  <rect x="29" y="117" width="182" height="13" rx="5" fill="url(#gold)"/>`;

const OPEN_LID = `<path d="M40 134L31 66Q28 32 66 30H174Q212 32 209 66L200 134Z" fill="${DARK_WOOD}"
    stroke="url(#gold)" stroke-width="9" stroke-linejoin="round"/>
  <path d="M38 60H202M40 86H200" stroke="#000" stroke-width="2.5" opacity="0.25"/>
  <ellipse cx="120" cy="124" rx="112" ry="88" fill="url(#light)"/>`;

function drawLock(top: number): string {
  return `<rect x="98" y="${top + 3}" width="44" height="48" rx="11" fill="#000" opacity="0.3"/>
    <rect x="98" y="${top}" width="44" height="48" rx="11" fill="url(#gold)" stroke="#94611A" stroke-width="2"/>
    ${drawShape('spades', DARK_WOOD, { centerX: 120, centerY: top + 24, size: 26 })}`;
}

function drawCard(shape: Shape, color: string, degrees: number): string {
  return `<g transform="rotate(${degrees} 120 205)">
    <rect x="95" y="68" width="50" height="70" rx="6" fill="${cardColors.paper}" stroke="#C9A65A" stroke-width="1.5"/>
    ${drawShape(shape, color, { centerX: 120, centerY: 97, size: 28 })}</g>`;
}

function drawRays(): string {
  const rays = Array.from({ length: RAY_COUNT }, (_, index) => {
    const degrees = (index * 360) / RAY_COUNT;
    return `<path d="M120 120L107 0H133Z" transform="rotate(${degrees} 120 120)"/>`;
  });
  return `<radialGradient id="ray" gradientUnits="userSpaceOnUse" cx="120" cy="120" r="120">
      <stop stop-color="${colors.accentLight}" stop-opacity="0.7"/>
      <stop offset="1" stop-color="${colors.accent}" stop-opacity="0"/></radialGradient>
    <circle cx="120" cy="120" r="120" fill="url(#ray)" opacity="0.45"/>
    <g fill="url(#ray)">${rays.join('')}</g>`;
}

export function listChestImages(): Asset[] {
  const cards =
    drawCard('clubs', cardColors.black, -23) +
    drawCard('diamonds', cardColors.red, 23) +
    drawCard('hearts', cardColors.red, 0);
  return [
    createImageAsset('closed', CANVAS, DEFINITIONS + BASE + CLOSED_LID + drawLock(110)),
    createImageAsset('open', CANVAS, DEFINITIONS + OPEN_LID + cards + BASE + drawLock(134)),
    createImageAsset('rays', RAYS_CANVAS, drawRays()),
  ];
}
