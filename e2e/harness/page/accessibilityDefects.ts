import { getContrast, MIN_TEXT_CONTRAST, parseColor } from '../../../apps/mobile/test/contrast';
import { getContentBounds, getNativeProps, listVisibleElements } from './elements';
import { formatDefect, listCheckedTexts } from './layoutDefects';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = '[role=button], [role=link], [role=radio], [role=switch], [role=tab]';
const CHANNEL_COUNT = 4;
/** Ignores the few pixels where a glyph touches a border or a shadow. */
const CONTRAST_PERCENTILE = 0.05;

/** Base64 PNG screenshots with one pixel for each point. */
type Screenshots = { withText: string; withoutText: string };

async function decodeScreenshot(base64: string): Promise<OffscreenCanvasRenderingContext2D> {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const bitmap = await createImageBitmap(new Blob([bytes]));
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');
  context.drawImage(bitmap, 0, 0);
  return context;
}

/** Compares the text's colour with each pixel behind its glyphs. Undefined if none is in view. */
function measureContrast(
  element: HTMLElement,
  withText: CanvasImageData,
  withoutText: CanvasImageData,
): number | undefined {
  const { x, y, width, height } = getContentBounds(element);
  if (width < 1 || height < 1) return undefined;
  const textPixels = withText.getImageData(x, y, width, height).data;
  const backgroundPixels = withoutText.getImageData(x, y, width, height).data;
  const textColor = parseColor(getComputedStyle(element).color);
  const contrasts: number[] = [];
  for (let offset = 0; offset < textPixels.length; offset += CHANNEL_COUNT) {
    if (textPixels[offset] === backgroundPixels[offset]) continue;
    const [red = 0, green = 0, blue = 0] = backgroundPixels.subarray(offset);
    contrasts.push(getContrast(textColor, { red, green, blue, alpha: 1 }));
  }
  contrasts.sort((first, second) => first - second);
  return contrasts[Math.floor(contrasts.length * CONTRAST_PERCENTILE)];
}

/** False for a text that is scrolled out of view, where the pixels belong to another text. */
function isInView(element: HTMLElement): Promise<boolean> {
  return new Promise((resolve) => {
    const observer = new IntersectionObserver(([entry]) => {
      observer.disconnect();
      resolve(entry?.intersectionRatio === 1);
    });
    observer.observe(element);
  });
}

function isTargetSmall(control: HTMLElement): boolean {
  const { hitSlop = 0 } = getNativeProps(control);
  const uniformSlop = typeof hitSlop === 'number' ? hitSlop : 0;
  const {
    left = uniformSlop,
    right = uniformSlop,
    top = uniformSlop,
    bottom = uniformSlop,
  } = typeof hitSlop === 'number' ? {} : hitSlop;
  const size = Math.min(control.offsetWidth + left + right, control.offsetHeight + top + bottom);
  return size < MIN_TARGET_SIZE;
}

export async function listAccessibilityDefects(screenshots: Screenshots): Promise<string[]> {
  const withText = await decodeScreenshot(screenshots.withText);
  const withoutText = await decodeScreenshot(screenshots.withoutText);
  // WCAG exempts disabled controls.
  const texts = listCheckedTexts().filter((element) => !element.closest('[aria-disabled=true]'));
  const visibilities = await Promise.all(texts.map(isInView));
  const defects = new Set<string>();
  for (const element of texts.filter((_, index) => visibilities[index])) {
    const contrast = measureContrast(element, withText, withoutText);
    if (contrast === undefined || contrast >= MIN_TEXT_CONTRAST) continue;
    defects.add(formatDefect(`contrast ${contrast.toFixed(2)}`, element.textContent));
  }
  for (const control of listVisibleElements(CONTROL_SELECTOR).filter(isTargetSmall)) {
    defects.add(formatDefect('small target', control.ariaLabel));
  }
  return [...defects];
}
