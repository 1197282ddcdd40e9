import {
  defineGradient,
  drawSparkle,
  mirrorHorizontally,
  repeatGrid,
  repeatMarkup,
  repeatRadially,
  translate,
} from '../patterns';
import { drawShape } from '../suits';
import { drawField, drawFullBleed, drawOutline } from './frame';

const DECO_GOLD = '#E9C46F';
const DECO_INK = '#0C1416';

export function drawDecoBack(): string {
  const fan = repeatMarkup(9, (index) => {
    const length = 57 - Math.abs(index - 4) * 6;
    const fill = index % 2 === 0 ? '#12806F' : '#0B4A45';
    return `<g transform="rotate(${(index - 4) * 14})"><path fill="${fill}"
      d="M0 0L${length * 0.108} ${length * -0.88} 0 ${-length} ${length * -0.108} ${length * -0.88}z"/>
      <path d="M0 0V${-length * 0.78}" stroke-width="0.3"/></g>`;
  });
  const corner = `<path d="M0-64H28v5h7v7h6v8h3V0" fill="none" stroke-width="1.2"/>
    <path d="M0-61H25v5h7v7h6v8h3V0" fill="none" stroke-width="0.4"/>
    <path d="M34-64h10v12h-2v-7h-3v-3h-5z" fill="${DECO_GOLD}" stroke="none"/>
    <path d="M18-3h23M18-6.500h17" stroke-width="0.9"/>`;
  const ornament = `<g stroke="${DECO_GOLD}" stroke-width="0.7">
    ${repeatRadially(2, fan + mirrorHorizontally(corner))}
    <path d="M0-24L20 0 0 24-20 0z" fill="${DECO_INK}" stroke-width="1.5"/>
    <path d="M0-18L15 0 0 18-15 0z" fill="none"/></g>
    <path d="M0-12L10 0H0zM0 12L-10 0H0z" fill="#FBE7AE"/>
    <path d="M0-12L-10 0H0zM0 12L10 0H0z" fill="#C7973A"/>`;
  return drawFullBleed(DECO_INK, translate(50, 70, ornament) + drawOutline(0, DECO_GOLD, 3));
}

const LEAD = '#17121F';
const PANE_COLORS = ['#1F4FB5', '#2E6FD6', '#4A38A8', '#1A3C93', '#2487C4'];

function drawRoseWindow(): string {
  const outerPetal = `<path d="M0-17L5.5-22 7.5-29Q6-36 0-39-6-36-7.5-29L-5.5-22z" fill="#D92B4B"/>
    <path d="M0-23Q5-29 0-35-5-29 0-23z" fill="#FF9C6B" stroke-width="0.7"/>`;
  const spandrel = '<circle cy="-35.5" r="3.4" fill="#FFD24D" transform="rotate(15)"/>';
  const innerPetal = '<path d="M0-6Q7-14 0-22-7-14 0-6z" fill="#FFC93C" transform="rotate(15)"/>';
  return `<circle r="41" fill="#1FA37A" stroke-width="2.2"/>
    ${repeatRadially(12, outerPetal + spandrel)}<circle r="21" fill="#53C5EC"/>
    ${repeatRadially(12, innerPetal)}<circle r="8.5" fill="#7B3FC4"/>
    ${repeatRadially(4, '<circle cy="-3.6" r="3.4" fill="#FFF3D1" stroke-width="0.7"/>')}
    <circle r="2" fill="#D92B4B" stroke-width="0.7"/>`;
}

export function drawStainedGlassBack(): string {
  const panes = repeatGrid(9, 15, (column, row) => {
    const fill = PANE_COLORS[(column * 3 + row * row) % PANE_COLORS.length];
    const pane = `<path d="M0-10L7 0 0 10-7 0z" fill="${fill}"/>`;
    return translate(column * 14 + (row % 2) * 7 - 13, row * 10, pane);
  });
  const quatrefoil = `${repeatRadially(4, '<circle cy="-4.6" r="4.6" fill="#FFC93C"/>')}
    <circle r="3" fill="#D92B4B"/>`;
  const cornerPanes = `<circle cx="44" cy="-64" r="17" fill="#D92B4B"/>
    <path d="M44-64L32-52"/><circle cx="44" cy="-64" r="9" fill="#FFC93C"/>`;
  const end = translate(0, -52, quatrefoil) + mirrorHorizontally(cornerPanes);
  return `<radialGradient id="light" cy="0.42" r="0.7"><stop stop-color="#FFF" stop-opacity="0.25"/>
    <stop offset="0.5" stop-color="#FFF" stop-opacity="0"/><stop offset="1" stop-opacity="0.3"/></radialGradient>
    ${drawField(
      LEAD,
      `<g stroke="${LEAD}" stroke-width="1.1" stroke-linejoin="round">${panes}
      ${translate(50, 70, repeatRadially(2, end) + drawRoseWindow())}</g>
      <rect width="100" height="140" fill="url(#light)"/>${drawOutline(6, LEAD, 3)}`,
    )}`;
}

const FOIL_COLORS = ['#B8862B', '#F9E7A4', '#D9A83F', '#FFF4C9', '#C8932F', '#F0D27E', '#A8751F'];
const ENGRAVING = '#6B430B';

/** Repeats stroked `markup` with an offset highlight, as if stamped into metal. */
function emboss(markup: string): string {
  return `<g fill="none" stroke="#FFFBE3" transform="translate(0.25 0.35)">${markup}</g>
    <g fill="none" stroke="${ENGRAVING}">${markup}</g>`;
}

export function drawFoilBack(): string {
  const guilloche = repeatRadially(36, '<ellipse cy="-27" rx="7" ry="12" stroke-width="0.28"/>');
  const rays = repeatRadially(90, '<path d="M0-41v-50" stroke-width="0.3" opacity="0.6"/>');
  const rosette = repeatRadially(12, '<ellipse cy="-4" rx="2" ry="4" stroke-width="0.3"/>');
  const corners = repeatGrid(2, 2, (column, row) =>
    translate(
      17 + column * 66,
      17 + row * 106,
      `<circle r="8.5" fill="#EFD283" stroke="${ENGRAVING}" stroke-width="0.6"/>${emboss(rosette)}`,
    ),
  );
  return `${defineGradient('foil', FOIL_COLORS, 'x2="1" y2="1"')}
    ${defineGradient('emblem', ['#FFF4C9', '#E3B650', '#B8862B'])}
    <clipPath id="plate"><rect x="7" y="7" width="86" height="126"/></clipPath>
    ${drawFullBleed(
      'url(#foil)',
      `<g clip-path="url(#plate)">
      ${translate(50, 70, emboss(`${rays}${guilloche}<circle r="40" stroke-width="0.9"/>`))}</g>
      ${corners}${drawOutline(4.5, ENGRAVING, 1.2)}${drawOutline(7, ENGRAVING, 0.4)}
      <circle cx="50" cy="70" r="20" fill="#1A1408" stroke="#FFF4C9" stroke-width="1.2"/>
      <circle cx="50" cy="70" r="17.5" fill="none" stroke="#D9A83F" stroke-width="0.4"/>
      ${drawShape('spades', 'url(#emblem)', { centerX: 50, centerY: 69, size: 24 })}
      ${drawSparkle(66, 56, 7, '#FFF')}${drawSparkle(24, 101, 4.5, '#FFF')}`,
    )}`;
}
