import { icons as emojiIcons } from '@iconify-json/fluent-emoji-flat';
import { icons as gameIcons } from '@iconify-json/game-icons';
import sharp from 'sharp';

import type { Asset } from '../asset';

/** A square region in the coordinates of the image that contains it. */
export interface Square {
  centerX: number;
  centerY: number;
  size: number;
}

export interface Canvas {
  width: number;
  height: number;
  /** Pixels per canvas unit. */
  scale: number;
  /** Stores full colour instead of a 256-colour palette, which would band a gradient. */
  hasGradient?: boolean;
}

const GAME_ICON_SIZE = 512;
const EMOJI_SIZE = 32;

/** Scales `markup`, drawn in a square of `sourceSize` units, into `square`. */
export function fitToSquare(markup: string, sourceSize: number, square: Square): string {
  const { centerX, centerY, size } = square;
  const translation = `translate(${centerX - size / 2} ${centerY - size / 2})`;
  return `<g transform="${translation} scale(${size / sourceSize})">${markup}</g>`;
}

function getIconMarkup(iconSet: typeof gameIcons, iconName: string): string {
  const icon = iconSet.icons[iconName];
  if (!icon) throw new Error(`iconName "${iconName}" is not in the set "${iconSet.prefix}"`);
  return icon.body;
}

export function drawGameIcon(iconName: string, color: string, square: Square): string {
  const markup = getIconMarkup(gameIcons, iconName).replaceAll('currentColor', color);
  return fitToSquare(markup, GAME_ICON_SIZE, square);
}

export function drawEmoji(iconName: string, square: Square): string {
  return fitToSquare(getIconMarkup(emojiIcons, iconName), EMOJI_SIZE, square);
}

export function createImageAsset(name: string, canvas: Canvas, markup: string): Asset {
  const { width, height, scale, hasGradient = false } = canvas;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink"
    width="${width * scale}" height="${height * scale}" viewBox="0 0 ${width} ${height}">
    ${markup}</svg>`;
  const pngOptions = hasGradient ? {} : { palette: true, effort: 1, dither: 0 };
  return {
    name,
    extension: 'png',
    render: () => sharp(Buffer.from(svg)).png(pngOptions).toBuffer(),
  };
}
