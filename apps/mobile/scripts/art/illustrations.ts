import { cardColors, colors, matColors } from '../../src/ui/tokens';
import type { Asset } from '../asset';
import { BACK_DESIGNS, drawBack } from './cardBacks';
import { drawShape } from './suits';
import { createImageAsset, drawGameIcon, type Canvas } from './svg';

const ILLUSTRATION_CANVAS: Canvas = { width: 300, height: 300, scale: 1.8 };
const CARD_CENTER = { centerX: 50, centerY: 70, size: 62 };

const ILLUSTRATION_ICONS = {
  search: 'magnifying-glass',
  offline: 'unplugged',
  error: 'broken-heart',
  table: 'round-table',
  camera: 'photo-camera',
  friends: 'three-friends',
  update: 'upgrade',
};

/** Draws a card centred on the origin, rotated about a point below it. */
function drawCard(content: string, angle: number): string {
  return `<g transform="rotate(${angle} 0 110) translate(-50 -70)">
    <rect x="-1.5" y="-0.5" width="103" height="144" rx="11.5" fill="#000" opacity="0.22"/>
    <rect width="100" height="140" rx="10" fill="${cardColors.paper}"/>${content}</g>`;
}

function drawIllustration(iconName: string): string {
  return `<circle cx="150" cy="150" r="136" fill="${colors.surface}"/>
    <circle cx="150" cy="150" r="110" fill="${colors.raised}" opacity="0.7"/>
    ${drawShape('diamonds', colors.accent, { centerX: 254, centerY: 62, size: 24 })}
    ${drawShape('clubs', colors.success, { centerX: 40, centerY: 222, size: 22 })}
    ${drawShape('hearts', colors.danger, { centerX: 66, centerY: 48, size: 16 })}
    <g transform="translate(156 148)">
      ${drawCard(drawBack(BACK_DESIGNS.green), -18)}
      ${drawCard(drawGameIcon(iconName, matColors.green[1], CARD_CENTER), 9)}
    </g>`;
}

export function listIllustrations(): Asset[] {
  return Object.entries(ILLUSTRATION_ICONS).map(([name, iconName]) =>
    createImageAsset(name, ILLUSTRATION_CANVAS, drawIllustration(iconName)),
  );
}

export function listDecorations(): Asset[] {
  const laurel = drawGameIcon('laurels', colors.accent, { centerX: 150, centerY: 150, size: 300 });
  const trophy = drawGameIcon('trophy-cup', colors.accentLight, {
    centerX: 150,
    centerY: 150,
    size: 220,
  });
  return [
    createImageAsset('laurel', ILLUSTRATION_CANVAS, laurel),
    createImageAsset('trophy', ILLUSTRATION_CANVAS, trophy),
  ];
}
