import {
  addStyleSheet,
  FIELD_SELECTOR,
  getNativeProps,
  isTruncated,
  listElements,
  TEXT_SELECTOR,
} from './elements';

/** React Native's limit. Its new architecture ignores minimumFontScale. */
const MIN_FONT_SIZE = 4;
const FONT_SIZE_STEP = 0.5;

// Yoga's defaults: a text in a row shrinks only if its style says so, and then below its longest word.
addStyleSheet(`:where(${TEXT_SELECTOR}) { flex-shrink: 0; min-width: 0; max-width: 100%; }`);

const scaledStyleSheet = addStyleSheet(`[data-scaled] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}`);

type TextMetrics = { element: HTMLElement; fontSize: number; lineHeight: string };

function getScaledMetrics(element: HTMLElement, fontScale: number): TextMetrics {
  const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = {
    ...getNativeProps(element.closest(TEXT_SELECTOR) ?? element),
    ...getNativeProps(element),
  };
  const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
  const { fontSize, lineHeight } = getComputedStyle(element);
  return {
    element,
    fontSize: parseFloat(fontSize) * multiplier,
    lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * multiplier}px`,
  };
}

function shrinkToFit({ element, fontSize }: TextMetrics): void {
  if (!getNativeProps(element).adjustsFontSizeToFit) return;
  for (let size = fontSize; size >= MIN_FONT_SIZE && isTruncated(element); size -= FONT_SIZE_STEP) {
    element.style.setProperty('--font-size', `${size}px`);
  }
}

/** Sizes the mounted texts and fields as React Native does at the system's `fontScale`. */
export function scaleTexts(fontScale: number): void {
  const elements = listElements(`${TEXT_SELECTOR}, ${TEXT_SELECTOR} span, ${FIELD_SELECTOR}`);
  scaledStyleSheet.disabled = true;
  const metrics = elements.map((element) => getScaledMetrics(element, fontScale));
  scaledStyleSheet.disabled = false;

  for (const { element, fontSize, lineHeight } of metrics) {
    element.toggleAttribute('data-scaled', true);
    element.style.setProperty('--font-size', `${fontSize}px`);
    element.style.setProperty('--line-height', lineHeight);
  }
  metrics.forEach(shrinkToFit);
}

export function resetTexts(): void {
  scaledStyleSheet.disabled = true;
}
