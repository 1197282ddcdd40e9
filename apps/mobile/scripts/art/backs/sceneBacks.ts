import {
  defineGradient,
  drawSparkle,
  getScatteredPoint,
  repeatGrid,
  repeatMarkup,
  translate,
} from '../patterns';
import { drawField, drawFullBleed, drawOutline } from './frame';

const WAVE_COLORS = ['#6FA8CC', '#5391BD', '#3C79AB', '#2A6197', '#1E4C81', '#163A69', '#102C54'];

function drawCloud(x: number, y: number): string {
  const bars = '<path d="M0 0h26M9 4.500h26M4 9h14" stroke-width="4.8" stroke-linecap="round"/>';
  return translate(x, y, `<g stroke="#FFFBF0">${bars}</g>`);
}

export function drawWavesBack(): string {
  const crests = repeatGrid(6, 11, (column, row) => {
    const fill = WAVE_COLORS[Math.min(row, WAVE_COLORS.length - 1)];
    const rings = repeatMarkup(4, (index) => `<circle r="${12 - index * 3}"/>`);
    const crest = `<g fill="${fill}" stroke="#FFF6E0" stroke-width="0.9">${rings}</g>`;
    return translate(column * 24 + (row % 2) * 12 - 10, 78 + row * 6.5, crest);
  });
  const bird = '<path d="M-5 0Q-2-3 0 1 2-3 5-1" fill="none" stroke="#102C54" stroke-width="0.9"/>';
  return drawField(
    '#F3DFB6',
    `<circle cx="50" cy="50" r="26" fill="#D9402F"/>${drawCloud(6, 47)}${drawCloud(62, 29)}
    ${translate(20, 21, bird)}${translate(31, 15, bird, 'scale(0.7)')}${crests}
    ${drawOutline(6, '#102C54', 2.4)}`,
  );
}

function drawStars(count: number, height: number): string {
  return repeatMarkup(count, (index) => {
    const { x, y } = getScatteredPoint(index, 100, height);
    return `<circle cx="${x}" cy="${y}" r="${0.22 + (index % 4) * 0.11}" fill="#FFF" opacity="0.8"/>`;
  });
}

export function drawSunsetBack(): string {
  const slits = repeatMarkup(
    6,
    (index) => `<rect y="${58 + index * 5}" width="100" height="${0.8 + index * 0.45}"/>`,
  );
  const rays = repeatMarkup(
    15,
    (index) => `<path d="M${8 + index * 6} 88L${index * 26 - 132} 140"/>`,
  );
  const rungs = repeatMarkup(
    7,
    (index) => `<path d="M0 ${88 + index * index * 1.15 + index}h100"/>`,
  );
  return `${defineGradient('sky', ['#1B0F45', '#6A1B7C', '#F0478C', '#FFB067'])}
    ${defineGradient('sun', ['#FFF07A', '#FFA24D', '#FF3D8B'])}
    <mask id="slits"><rect width="100" height="140" fill="#FFF"/>${slits}</mask>
    ${drawField(
      'url(#sky)',
      `${drawStars(34, 50)}<circle cx="50" cy="60" r="28" fill="url(#sun)" mask="url(#slits)"/>
      <path d="M0 88V76l11-9 8 9 5-4 14 16zM100 88V70l-8-6-9 13-6-4-13 15z" fill="#2A1160" stroke="#5CE6F2" stroke-width="0.5"/>
      <rect y="88" width="100" height="52" fill="#150A38"/>
      <g stroke="#FF4FB0" stroke-width="2.2" opacity="0.25">${rays}${rungs}</g>
      <g stroke="#FF7AC8" stroke-width="0.55">${rays}${rungs}</g>
      <path d="M0 88h100" stroke="#5CE6F2" stroke-width="1"/>`,
    )}`;
}

const MOON_GOLD = '#F7DC95';

/** The Plough. */
const CONSTELLATION = [
  [17, 92],
  [28, 87],
  [37, 89],
  [48, 92],
  [53, 100],
  [68, 98],
  [69, 88],
  [48, 92],
] as const;

export function drawNightSkyBack(): string {
  const stars = CONSTELLATION.map(([x, y]) => drawSparkle(x, y, 2.4, '#FFF'));
  return `${defineGradient('sky', ['#090E2E', '#16235E', '#3B3C8F', '#A5679F'])}
    <radialGradient id="halo"><stop offset="0.4" stop-color="${MOON_GOLD}" stop-opacity="0.25"/>
      <stop offset="1" stop-color="${MOON_GOLD}" stop-opacity="0"/></radialGradient>
    ${drawFullBleed(
      'url(#sky)',
      `${drawStars(150, 118)}<circle cx="50" cy="48" r="40" fill="url(#halo)"/>
      <circle cx="50" cy="48" r="27" fill="none" stroke="${MOON_GOLD}" stroke-width="0.8" stroke-dasharray="0.1 2.55" stroke-linecap="round"/>
      <path d="M54 27.400A21 21 0 1 0 69.5 55.8 17 17 0 0 1 54 27.400z" fill="${MOON_GOLD}"/>
      ${drawSparkle(62, 42, 6, '#FFF')}${drawSparkle(18, 20, 4, MOON_GOLD)}
      ${drawSparkle(84, 72, 3.4, MOON_GOLD)}${drawSparkle(81, 18, 2.6, MOON_GOLD)}
      <polyline points="${CONSTELLATION.join(' ')}" fill="none" stroke="#FFF" stroke-width="0.35" opacity="0.7"/>
      ${stars.join('')}
      <path d="M0 122l16-11 13 9 18-12 20 14 14-10 19 11v17H0z" fill="#232360"/>
      <path d="M0 130l12-6 18 7 24-10 22 10 24-7v16H0z" fill="#0B0F30"/>
      ${drawOutline(0, '#C9CFF5', 2)}${drawOutline(5, MOON_GOLD, 0.8)}`,
    )}`;
}
