// A motif is a transparent square that the app lays over the mat's gradient, cropped to cover it.
import { matMotifInks } from '../../src/ui/tokens';
import type { Asset } from '../asset';
import {
  drawSparkle,
  getScatteredPoint,
  mirrorHorizontally,
  repeatGrid,
  repeatMarkup,
  repeatRadially,
  translate,
} from './patterns';
import { createImageAsset, type Canvas } from './svg';

const SIZE = 640;
const CENTER = SIZE / 2;
const MOTIF_CANVAS: Canvas = { width: SIZE, height: SIZE, scale: 2 };

function drawLinen(): string {
  const threads = repeatMarkup(SIZE / 4, (index) => {
    const dashes = `${18 + ((index * 37) % 61)} ${2 + ((index * 11) % 9)} ${7 + ((index * 53) % 43)} 3`;
    return `<path d="M0 ${index * 4 + 0.5}H${SIZE}" stroke-dasharray="${dashes}" stroke-dashoffset="${index * 29}"
      opacity="${0.25 + ((index * index) % 7) / 14}"/>`;
  });
  return `${threads}<g transform="rotate(90 ${CENTER} ${CENTER})">${threads}</g>`;
}

const PLANK_WIDTH = 80;

/** Grain lines bend around one knot per plank. */
function drawPlank(plankIndex: number): string {
  const knotY = getScatteredPoint(plankIndex, SIZE, SIZE).x;
  const grain = repeatMarkup(16, (lineIndex) => {
    const offset = (lineIndex - 7.5) * 4.6;
    const points = repeatMarkup(SIZE / 8 + 1, (step) => {
      const y = step * 8;
      const bulge = Math.exp(-(((y - knotY) / 46) ** 2) - (offset / 26) ** 2) * Math.sign(offset);
      const drift = Math.sin(y / 70 + plankIndex * 2 + lineIndex / 3) * 2.2;
      return `${PLANK_WIDTH / 2 + offset + bulge * 11 + drift},${y} `;
    });
    return `<polyline points="${points}" stroke-width="${0.5 + ((lineIndex * 5 + plankIndex) % 4) * 0.4}" opacity="0.55"/>`;
  });
  const knot = repeatMarkup(
    3,
    (ring) =>
      `<ellipse cx="${PLANK_WIDTH / 2}" cy="${knotY}" rx="${2 + ring * 3}" ry="${6 + ring * 9}" opacity="0.6"/>`,
  );
  const joints = `<path d="M0 0V${SIZE}M0 ${(knotY + CENTER) % SIZE}h${PLANK_WIDTH}" stroke-width="2"/>`;
  return translate(plankIndex * PLANK_WIDTH, 0, grain + knot + joints);
}

function drawWalnut(): string {
  return repeatMarkup(SIZE / PLANK_WIDTH, drawPlank);
}

function drawLagoon(ink: string): string {
  const ripples = repeatMarkup(44, (row) => {
    const points = repeatMarkup(SIZE / 5 + 1, (step) => {
      const x = step * 5;
      return `${x},${row * 17 - 40 + Math.sin(x / 46 + row / 2.6) * 13 + Math.sin(x / 21 - row / 4) * 4} `;
    });
    return `<polyline points="${points}" stroke-width="${row % 3 === 0 ? 1.8 : 0.8}" opacity="0.7"/>`;
  });
  const fish = `<path fill="${ink}" stroke="none" d="M-22 0C-14-11 4-9 14-1L26-9 23 1 27 10 14 2C4 9-14 10-22 0zM-8-6l9-9 1 10zM-8 6l9 8 1-9z"/>`;
  const school = repeatMarkup(16, (index) => {
    const { x, y } = getScatteredPoint(index, SIZE, SIZE);
    return translate(x, y, fish, `rotate(${index * 47}) scale(${0.7 + (index % 3) * 0.2})`);
  });
  return ripples + school;
}

function drawDamask(ink: string): string {
  const half = `<path fill="${ink}" stroke="none" d="M0-34C9-22 8-12 0 0zM2 2C6-14 22-18 23-6c0 6-6 7-8 4 5-4-4-9-10 5zM0 5h10v3H0zM3 10c8 1 12 7 8 12-1-6-4-8-8-9zM0 10c4 8 4 14 0 22z"/>
    <path d="M0-56C6-36 40-28 40 0S6 36 0 56" stroke-width="1.4"/>
    <path d="M0-46C8-30 34-24 34 0S8 30 0 46" stroke-width="1.4" stroke-dasharray="0.1 5" stroke-linecap="round"/>`;
  return repeatGrid(9, 13, (column, row) =>
    translate(column * 80 + (row % 2) * 40, row * 56 - 16, mirrorHorizontally(half)),
  );
}

function drawBallroom(): string {
  const ribs = repeatMarkup(5, (index) => {
    const angle = ((index - 2) * Math.PI) / 8;
    const radius = 40 * Math.SQRT2 * Math.cos(Math.abs(angle) * 0.62) * 1.24;
    return `<path d="M0 40L${Math.sin(angle) * radius * 0.62} ${40 - Math.cos(angle * 0.9) * radius}" stroke-width="0.6"/>`;
  });
  const fan = `<path d="M-40 0a40 40 0 0 1 80 0" stroke-width="1.6"/>
    <path d="M-35 0a35 35 0 0 1 70 0" stroke-width="0.6"/>${ribs}`;
  return repeatGrid(9, 18, (column, row) => translate(column * 80 + (row % 2) * 40, row * 40, fan));
}

const CONSTELLATIONS = [
  '212,62 246,40 284,58 322,36 352,66',
  '396,560 430,592 384,612 340,586 296,602',
  '34,250 62,292 40,338 84,372',
  '566,236 604,270 582,318 612,366 570,396',
  '70,80 118,104 104,150 58,132 70,80',
  '520,70 566,52 592,104 548,128',
  '60,540 110,516 138,566 96,596',
  '520,520 560,560 606,540',
];

function drawObservatory(ink: string): string {
  const stars = repeatMarkup(260, (index) => {
    const { x, y } = getScatteredPoint(index, SIZE, SIZE);
    if (index % 9 === 0) return drawSparkle(x, y, 6, ink);
    return `<circle cx="${x}" cy="${y}" r="${0.6 + (index % 3) * 0.35}" fill="${ink}"/>`;
  });
  const constellations = CONSTELLATIONS.map(
    (points) =>
      `<polyline points="${points}" marker-start="url(#star)" marker-mid="url(#star)" marker-end="url(#star)"/>`,
  );
  const dial = `<circle r="128" stroke-width="1.4"/><circle r="118"/><circle r="226" stroke-width="1.4"/>
    <circle r="204"/><circle r="166" stroke-dasharray="1 5"/>
    ${repeatRadially(72, '<path d="M0-118v-10M0-226v7" stroke-width="0.7"/>')}
    ${repeatRadially(12, `<path d="M0-128v-98" stroke-width="0.6"/><g transform="rotate(15)">${drawSparkle(0, -185, 9, ink)}</g>`)}
    ${repeatRadially(8, '<path d="M0-92L11-27 0 0-11-27z" stroke-width="0.7" opacity="0.7"/>')}`;
  return `<marker id="star" overflow="visible"><circle r="3" fill="${ink}"/></marker>
    <g stroke="none">${stars}</g>${constellations.join('')}${translate(CENTER, CENTER, dial)}`;
}

function createMotif(matId: keyof typeof matMotifInks, draw: (ink: string) => string): Asset {
  const { color, opacity } = matMotifInks[matId];
  const markup = `<g fill="none" stroke="${color}" opacity="${opacity}">${draw(color)}</g>`;
  return createImageAsset(matId, MOTIF_CANVAS, markup);
}

export function listMatMotifs(): Asset[] {
  return [
    createMotif('linen', drawLinen),
    createMotif('walnut', drawWalnut),
    createMotif('lagoon', drawLagoon),
    createMotif('damask', drawDamask),
    createMotif('ballroom', drawBallroom),
    createMotif('observatory', drawObservatory),
  ];
}
