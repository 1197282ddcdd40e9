import { FACE_PALETTES, SUIT_INKS } from './cards/facePalettes';
import { colors, matColors, matMotifInks } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

function parseColor(color) {
  return color.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [first, second].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(matMotifInks))(
  'text is legible on the lightest part of the %s mat',
  (matId, { color, opacity }) => {
    const center = parseColor(matColors[matId][0]);
    const motif = parseColor(color).map(
      (value, index) => value * opacity + center[index] * (1 - opacity),
    );

    const contrasts = [colors.textOnMat, colors.textSecondary, colors.accent].flatMap((text) =>
      [center, motif].map((background) => getContrast(parseColor(text), background)),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

test.each(Object.entries(FACE_PALETTES))('every index of the %s faces is legible', (_, palette) => {
  const pairs = [
    ...Object.values(SUIT_INKS).map((ink) => [palette[ink], palette.paper]),
    [palette.trump, palette.trumpPaper],
  ];

  const contrasts = pairs.map(([ink, paper]) => getContrast(parseColor(ink), parseColor(paper)));

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
