import { blendColors, getContrast, MIN_TEXT_CONTRAST, parseColor } from '../../test/contrast';
import { FACE_PALETTES, SUIT_INKS } from './cards/facePalettes';
import { colors, matColors, matMotifInks } from './tokens';

const MENU_GROUNDS = ['background', 'tabBar', 'surface', 'raised'];
const MENU_TEXTS = ['textPrimary', 'textSecondary', 'textMuted', 'accent', 'success', 'danger'];

/** `layers` lists colours from the top one down to an opaque one. */
function getMinContrast(textNames, layers) {
  const background = layers.map(parseColor).reduceRight((bottom, top) => blendColors(top, bottom));
  return Math.min(...textNames.map((name) => getContrast(parseColor(colors[name]), background)));
}

test.each(MENU_GROUNDS)('every text colour of the menus is legible on %s', (ground) => {
  expect(getMinContrast(MENU_TEXTS, [colors[ground]])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each([
  ['textPrimary', 'selected'],
  ['background', 'textPrimary'],
  ['onAccent', 'accentDark'],
  ['accent', 'accentTint'],
  ['textSecondary', 'accentTint'],
  ['success', 'successTint'],
  ['danger', 'dangerTint'],
])('%s is legible on a control filled with %s in a panel', (text, fill) => {
  const contrast = getMinContrast([text], [colors[fill], colors.surface]);

  expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each(Object.keys(matColors))('plain text is legible at the centre of the %s mat', (matId) => {
  const contrast = getMinContrast(['textPrimary', 'textOnMat'], [matColors[matId][0]]);

  expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each(Object.keys(matColors))(
  'tinted text is legible on a dark fill on the %s mat',
  (matId) => {
    const contrast = getMinContrast(
      ['textSecondary', 'accent'],
      [colors.tintDark, matColors[matId][0]],
    );

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

test.each(Object.entries(matMotifInks))(
  'text is legible on the lightest part of the %s mat',
  (matId, { color, opacity }) => {
    const center = parseColor(matColors[matId][0]);
    const motif = blendColors({ ...parseColor(color), alpha: opacity }, center);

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
