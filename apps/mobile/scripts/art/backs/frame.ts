const FIELD = 'x="5.5" y="5.5" width="89" height="129" rx="4"';
const CARD = 'width="100" height="140" rx="10"';

function clipToRectangle(rectangle: string, fill: string, markup: string): string {
  return `<clipPath id="field"><rect ${rectangle}/></clipPath>
    <rect ${rectangle} fill="${fill}"/><g clip-path="url(#field)">${markup}</g>`;
}

/** Draws `markup` over `fill`, leaving a margin for the card's paper. */
export function drawField(fill: string, markup: string): string {
  return clipToRectangle(FIELD, fill, markup);
}

/** Draws `markup` over `fill`, up to the card's edge. */
export function drawFullBleed(fill: string, markup: string): string {
  return clipToRectangle(CARD, fill, markup);
}

/** Draws a rounded outline `inset` units from the card's edge. */
export function drawOutline(inset: number, color: string, strokeWidth: number): string {
  return `<rect x="${inset}" y="${inset}" width="${100 - 2 * inset}" height="${140 - 2 * inset}"
    rx="${Math.max(2, 10 - inset)}" fill="none" stroke="${color}" stroke-width="${strokeWidth}"/>`;
}
