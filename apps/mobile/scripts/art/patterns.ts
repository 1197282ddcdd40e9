// Repetition and geometry shared by the backs, faces and mats.

const FULL_TURN_DEGREES = 360;

interface Point {
  x: number;
  y: number;
}

export function repeatMarkup(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

export function repeatGrid(
  columnCount: number,
  rowCount: number,
  draw: (column: number, row: number) => string,
): string {
  return repeatMarkup(rowCount, (row) => repeatMarkup(columnCount, (column) => draw(column, row)));
}

/** Repeats `markup` `count` times, evenly rotated about the origin. */
export function repeatRadially(count: number, markup: string): string {
  return repeatMarkup(
    count,
    (index) => `<g transform="rotate(${(index * FULL_TURN_DEGREES) / count})">${markup}</g>`,
  );
}

/** Moves the origin of `markup` to `x`, `y`, then applies `transform`. */
export function translate(x: number, y: number, markup: string, transform = ''): string {
  return `<g transform="translate(${x} ${y}) ${transform}">${markup}</g>`;
}

export function mirrorHorizontally(markup: string): string {
  return `${markup}<g transform="scale(-1 1)">${markup}</g>`;
}

/** Defines a gradient from top to bottom, or along `vector`, with evenly spaced `colors`. */
export function defineGradient(id: string, colors: string[], vector = 'x2="0" y2="1"'): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" ${vector}>${stops.join('')}</linearGradient>`;
}

/** Draws a four-pointed star centred on `x`, `y`. */
export function drawSparkle(x: number, y: number, radius: number, color: string): string {
  const path = `<path d="M0-1Q.12-.12 1 0 .12.12 0 1-.12.12-1 0-.12-.12 0-1z" fill="${color}" stroke="none"/>`;
  return translate(x, y, path, `scale(${radius})`);
}

// The plastic number, which generates the R2 low-discrepancy sequence.
const PLASTIC_NUMBER = 1.324717957244746;

/** Returns a point of a deterministic, evenly scattered sequence in a `width` by `height` area. */
export function getScatteredPoint(index: number, width: number, height: number): Point {
  const jitter = Math.sin(index * index) / 40;
  return {
    x: ((1 + jitter + index / PLASTIC_NUMBER) % 1) * width,
    y: ((1 + index / PLASTIC_NUMBER ** 2) % 1) * height,
  };
}
