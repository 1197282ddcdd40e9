import {
  mirrorHorizontally,
  repeatGrid,
  repeatMarkup,
  repeatRadially,
  translate,
} from '../patterns';
import { drawShape } from '../suits';
import { drawField, drawOutline } from './frame';

/** The stripes on each side of a repeat's centre: offset, width and colour. */
const TARTAN_SETT = [
  [0, 17, '#0F3B2E'],
  [0, 1.2, '#F5D46B'],
  [12, 4, '#101C3D'],
  [-12, 4, '#101C3D'],
  [19, 0.9, '#FFF6E5'],
  [-19, 0.9, '#FFF6E5'],
] as const;

export function drawTartanBack(): string {
  const stripes = repeatMarkup(5, (index) =>
    TARTAN_SETT.map(
      ([offset, width, color]) =>
        `<path d="M${(index - 2) * 46 + offset} -80v160" stroke="${color}" stroke-width="${width}"/>`,
    ).join(''),
  );
  const twill = repeatMarkup(120, (index) => `<path d="M${index * 2 - 140} 140l140-140"/>`);
  const brooch = `<circle r="15" fill="#101C3D" stroke="#E7E3D6" stroke-width="2"/>
    ${repeatRadially(20, '<circle cy="-11.6" r="0.8" fill="#E7E3D6"/>')}
    ${drawShape('clubs', '#F5D46B', { centerX: 0, centerY: 0, size: 15 })}`;
  return drawField(
    '#B92F2F',
    `${translate(50, 70, `<g opacity="0.85">${stripes}</g>`)}
    ${translate(50, 70, `<g opacity="0.55">${stripes}</g>`, 'rotate(90)')}
    <g stroke="#000" stroke-width="0.5" opacity="0.2">${twill}</g>${translate(50, 70, brooch)}`,
  );
}

const HARLEQUIN_COLORS = ['#D8394A', '#F2B441', '#1E8C8A'];

export function drawHarlequinBack(): string {
  const diamonds = repeatGrid(7, 5, (column, row) => {
    const color = HARLEQUIN_COLORS[(column + row) % HARLEQUIN_COLORS.length];
    const diamond = `<path d="M0-16L10 0 0 16-10 0z" fill="${color}" stroke="#FFF1CF" stroke-width="0.6"/>
      <circle cx="-10" r="1.3" fill="#FFF1CF"/><circle cy="-16" r="1.3" fill="#FFF1CF"/>`;
    return translate(column * 20 - 10, row * 32 + 6, diamond);
  });
  const halfMask = `<path fill-rule="evenodd" fill="#FFF1CF"
    d="M-.1-4C5-9 12-6 19-10 19 2 15 9 9 9 5 9 3 4-.1 4zM4 .5C7 4 12 4 14-2 10-3.5 6-2.5 4 .5z"/>`;
  const emblem = `<path d="M0-33L31 0 0 33-31 0z" fill="#221A33" stroke="#F2B441" stroke-width="1.6"/>
    ${mirrorHorizontally(halfMask)}
    ${drawShape('diamonds', '#D8394A', { centerX: 0, centerY: -17, size: 11 })}
    ${drawShape('diamonds', '#D8394A', { centerX: 0, centerY: 18, size: 11 })}`;
  return drawField('#221A33', diamonds + translate(50, 70, emblem));
}

const COBALT = '#1B4AA6';
const OCHRE = '#F2B632';

function drawTile(): string {
  const petal = `<path d="M0-3C5-6 4-10 0-13-4-10-5-6 0-3z" fill="${COBALT}"/>
    <path d="M0-5.500v-4" stroke="#FFF" stroke-width="0.7" stroke-linecap="round"/>`;
  const corner = `<path d="M15 7a8 8 0 0 0-8 8h8z" fill="${COBALT}"/>
    <path d="M15 11.500a3.5 3.5 0 0 0-3.5 3.500H15z" fill="${OCHRE}"/>
    <path d="M15 5A10 10 0 0 0 5 15" fill="none" stroke="#6F9BE0" stroke-width="0.8"/>
    <path d="M2.5 2.500Q7 3 7 7 3 7 2.5 2.500z" fill="#6F9BE0"/>`;
  return `${repeatRadially(4, petal + corner)}<circle r="2.2" fill="${OCHRE}"/>
    <rect x="-15" y="-15" width="30" height="30" fill="none" stroke="#C5D3EA" stroke-width="0.3"/>`;
}

export function drawAzulejoBack(): string {
  const tiles = repeatGrid(3, 5, (column, row) =>
    translate(20 + column * 30, 10 + row * 30, drawTile()),
  );
  const rosette = `${repeatRadially(12, `<circle cy="-18" r="5.5" fill="${COBALT}"/>`)}
    <circle r="19" fill="${COBALT}"/><circle r="17" fill="#FFF"/>
    ${repeatRadially(12, `<circle cy="-20" r="1.2" fill="#FFF"/>`)}
    <g transform="rotate(22.5)">${repeatRadially(8, `<path d="M0-6l2.5-6L0-15.5-2.5-12z" fill="${OCHRE}"/>`)}</g>
    ${repeatRadially(8, `<path d="M0-3C4-7 3-12 0-15.5-3-12-4-7 0-3z" fill="${COBALT}"/>`)}
    <circle r="3.4" fill="${OCHRE}"/>`;
  return drawField(
    '#F7FAFF',
    tiles + translate(50, 70, rosette) + drawOutline(7, COBALT, 5) + drawOutline(7.5, OCHRE, 0.7),
  );
}

function drawLeaf(color: string): string {
  return `<path d="M0 0C5-3 5-9 0-14-5-9-5-3 0 0z" fill="${color}"/>
    <path d="M0-1v-9" stroke="#0F2E27" stroke-width="0.45"/>`;
}

function drawFlower(petalCount: number, color: string, innerColor: string): string {
  const petal = 'd="M0 0C6-3 6-11 0-11-6-11-6-3 0 0z" stroke="#0F2E27" stroke-width="0.35"';
  return `${repeatRadially(petalCount, `<path ${petal} fill="${color}"/>`)}
    <g transform="scale(0.6) rotate(25)">${repeatRadially(petalCount, `<path ${petal} fill="${innerColor}"/>`)}</g>
    <circle r="2.6" fill="#F4C453"/>${repeatRadially(7, '<circle cy="-1.5" r="0.4" fill="#7A3B1E"/>')}`;
}

/** Position, rotation in degrees and colour of each leaf in one quarter of the garden. */
const LEAVES = [
  [0, -24, 38, '#8FC79B'],
  [0, -34, 48, '#4E9A73'],
  [13, -14, 0, '#4E9A73'],
  [20, -21, 85, '#8FC79B'],
  [25, -29, -35, '#8FC79B'],
  [27, -33, 60, '#4E9A73'],
  [22, -52, -70, '#4E9A73'],
  [17, -3, 72, '#4E9A73'],
  [35, -6, 5, '#8FC79B'],
] as const;

export function drawBotanicalBack(): string {
  const leaves = LEAVES.map(([x, y, angle, color]) =>
    translate(x, y, drawLeaf(color), `rotate(${angle}) scale(0.9)`),
  );
  const berries = '<circle cx="35" cy="-27" r="1.5"/><circle cx="11" cy="-47" r="1.5"/>';
  const quarter = `<path d="M0-14v-34M8-9C22-20 30-30 28-48" fill="none" stroke="#8FC79B" stroke-width="0.9"/>
    ${leaves.join('')}<g fill="#F4C453">${berries}</g>
    ${translate(28, -49, drawFlower(8, '#FFF4DC', '#FBE0B0'), 'scale(0.85)')}`;
  const half = `${mirrorHorizontally(quarter)}
    ${translate(0, -50, drawFlower(5, '#F19AA6', '#FBCBCB'), 'scale(0.72)')}
    ${translate(34, 0, drawFlower(5, '#A9B8F0', '#DDE3FB'), 'scale(0.55)')}`;
  const garden = `${repeatRadially(2, half)}
    <g transform="scale(1.6)">${drawFlower(7, '#E8624F', '#F79B7D')}</g>`;
  return drawField('#0F2E27', translate(50, 70, garden) + drawOutline(8.3, '#D9BE7A', 0.6));
}
