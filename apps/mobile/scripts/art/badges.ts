import { BADGE_IDS, BADGES, type BadgeGrade, type BadgeId } from '@card-table/progression';

import { colors } from '../../src/ui/tokens';
import type { Asset } from '../asset';
import { createImageAsset, drawGameIcon, type Canvas } from './svg';

const CANVAS: Canvas = { width: 120, height: 120, scale: 2.6 };
const CENTER = 60;

const ENAMELS = {
  green: '#17694D',
  blue: '#1F5487',
  wine: '#8A2C3C',
  purple: '#55308A',
  teal: '#12666B',
  navy: '#1D2B55',
};

const DESIGNS: Record<BadgeId, [iconName: string, enamel: keyof typeof ENAMELS]> = {
  firstMatch: ['card-play', 'green'],
  firstWin: ['trophy-cup', 'wine'],
  regular: ['poker-hand', 'blue'],
  contender: ['podium-winner', 'purple'],
  veteran: ['hourglass', 'teal'],
  champion: ['laurels-trophy', 'wine'],
  botBeater: ['vintage-robot', 'navy'],
  sociable: ['three-friends', 'green'],
  explorer: ['compass', 'teal'],
  globetrotter: ['earth-africa-europe', 'blue'],
  trickTaker: ['card-pickup', 'purple'],
  trickMaster: ['card-ace-spades', 'green'],
  contractor: ['wax-seal', 'wine'],
  emptyHanded: ['exit-door', 'teal'],
  cleanHands: ['heart-shield', 'wine'],
  moonShot: ['moon', 'navy'],
  belote: ['queen-crown', 'blue'],
  capot: ['stack', 'purple'],
  petitAuBout: ['magic-hat', 'navy'],
  president: ['throne-king', 'wine'],
  kems: ['semi-closed-eye', 'teal'],
  gin: ['martini', 'green'],
  scopa: ['broom', 'blue'],
  nil: ['ghost', 'purple'],
  march: ['boot-prints', 'green'],
  treasureHunter: ['open-treasure-chest', 'navy'],
  onFire: ['flame', 'wine'],
  questSeeker: ['scroll-quill', 'teal'],
  challenger: ['bullseye', 'purple'],
  risingStar: ['falling-star', 'navy'],
  highFlyer: ['mountaintop', 'blue'],
  seasonLegend: ['imperial-crown', 'wine'],
};

interface Palette {
  light: string;
  dark: string;
  icon: string;
}

const METALS: Record<BadgeGrade, Palette> = {
  bronze: { light: '#E2A370', dark: '#B9743F', icon: '#FBE3CB' },
  silver: { light: '#E4EBEE', dark: '#A9B8C0', icon: '#F6FAFB' },
  gold: { light: '#F9D982', dark: '#DFA534', icon: '#FCE7A8' },
};
const LOCKED: Palette = { light: colors.selected, dark: '#263C34', icon: '#5E786E' };

/** Returns the points of a star whose vertices alternate between the two radii. */
function formatStarPoints(pointCount: number, outerRadius: number, innerRadius: number): string {
  return Array.from({ length: pointCount * 2 }, (_, index) => {
    const angle = (index * Math.PI) / pointCount;
    const radius = index % 2 === 0 ? outerRadius : innerRadius;
    return `${CENTER + radius * Math.sin(angle)},${CENTER - radius * Math.cos(angle)}`;
  }).join(' ');
}

/** Each grade has its own outline, so that colour alone does not tell them apart. */
const OUTLINES: Record<BadgeGrade, string> = {
  bronze: '<circle cx="60" cy="60" r="50"/>',
  silver: `<polygon points="${formatStarPoints(4, 54, 54)}"/>`,
  gold: `<polygon points="${formatStarPoints(12, 56, 48)}"/>`,
};

function drawBadge(badgeId: BadgeId, metal: Palette, enamel: string): string {
  const outline = OUTLINES[BADGES[badgeId].grade];
  const [iconName] = DESIGNS[badgeId];
  const square = { centerX: CENTER, centerY: CENTER, size: 54 };
  const drawRim = (color: string): string =>
    `<g fill="${color}" stroke="${color}" stroke-width="6" stroke-linejoin="round">${outline}</g>`;
  return `<clipPath id="lit"><path d="M0 0H120L0 120Z"/></clipPath>
    ${drawRim(metal.dark)}<g clip-path="url(#lit)">${drawRim(metal.light)}</g>
    <circle cx="60" cy="60" r="44" fill="#000" opacity="0.28"/>
    <circle cx="60" cy="60" r="42" fill="${enamel}"/>
    <circle cx="60" cy="60" r="42" fill="#fff" opacity="0.07" clip-path="url(#lit)"/>
    ${drawGameIcon(iconName, metal.icon, square)}`;
}

export function listBadges(): Asset[] {
  return BADGE_IDS.map((badgeId) => {
    const markup = drawBadge(badgeId, METALS[BADGES[badgeId].grade], ENAMELS[DESIGNS[badgeId][1]]);
    return createImageAsset(badgeId, CANVAS, markup);
  });
}

export function listLockedBadges(): Asset[] {
  return BADGE_IDS.map((badgeId) =>
    createImageAsset(badgeId, CANVAS, drawBadge(badgeId, LOCKED, colors.background)),
  );
}
