export const MIN_TEXT_CONTRAST = 4.5;

/** The channels range from 0 to 255, and `alpha` from 0 to 1. */
interface Color {
  red: number;
  green: number;
  blue: number;
  alpha: number;
}

/** Parses `#RRGGBB`, `rgb()` and `rgba()`. */
export function parseColor(text: string): Color {
  const values = text.startsWith('#')
    ? text.match(/\w\w/g)?.map((digits) => parseInt(digits, 16))
    : text.match(/[\d.]+/g)?.map(Number);
  const [red = 0, green = 0, blue = 0, alpha = 1] = values ?? [];
  return { red, green, blue, alpha };
}

/** Returns `top` drawn over the opaque colour `bottom`. */
export function blendColors(top: Color, bottom: Color): Color {
  const blendChannel = (channel: keyof Color): number =>
    top[channel] * top.alpha + bottom[channel] * (1 - top.alpha);
  return {
    red: blendChannel('red'),
    green: blendChannel('green'),
    blue: blendChannel('blue'),
    alpha: 1,
  };
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance({ red, green, blue }: Color): number {
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

export function getContrast(text: Color, background: Color): number {
  const luminances = [blendColors(text, background), background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
