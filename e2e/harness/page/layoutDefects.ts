import {
  FIELD_SELECTOR,
  getNativeProps,
  isTruncated,
  listAncestors,
  listVisibleElements,
  TEXT_SELECTOR,
} from './elements';
import { findField } from './keyboard';

const TOLERANCE = 1.5;
/** Shorter texts are card indexes and counters, which lie on artwork that is cropped by design. */
const MIN_TEXT_LENGTH = 3;
const MAX_QUOTE_LENGTH = 60;
const MIN_VISIBLE_FIELD_HEIGHT = 40;
const MIN_FITTED_FONT_SIZE = 10.5;
const WORD_PATTERN = /[\p{L}\p{N}]+/gu;

function listWordRanges(element: HTMLElement): Range[] {
  const ranges: Range[] = [];
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    for (const match of (node.textContent ?? '').matchAll(WORD_PATTERN)) {
      const range = document.createRange();
      // The rectangles of a range that follows a soft hyphen include that hyphen.
      const isAfterSoftHyphen = match.input[match.index - 1] === '\u00AD';
      range.setStart(node, isAfterSoftHyphen ? match.index + 1 : match.index);
      range.setEnd(node, match.index + match[0].length);
      ranges.push(range);
    }
  }
  return ranges;
}

function isScrollView(element: HTMLElement): boolean {
  return /auto|scroll/.test(getComputedStyle(element).overflow);
}

function isHorizontalScrollView(element: HTMLElement): boolean {
  return /auto|scroll/.test(getComputedStyle(element).overflowX);
}

function hasVisibleEdge(element: HTMLElement): boolean {
  const { backgroundColor, borderLeftWidth, overflow } = getComputedStyle(element);
  const isFilled = backgroundColor !== 'rgba(0, 0, 0, 0)';
  return isFilled || borderLeftWidth !== '0px' || overflow === 'hidden';
}

function exceedsWidth(word: DOMRect, box: DOMRect): boolean {
  return word.left < box.left - TOLERANCE || word.right > box.right + TOLERANCE;
}

function exceedsBox(word: DOMRect, box: DOMRect): boolean {
  // The rectangle of a word includes blank space above and below its glyphs.
  const leading = word.height / 4;
  return (
    exceedsWidth(word, box) || word.top + leading < box.top || word.bottom - leading > box.bottom
  );
}

function findTextDefect(element: HTMLElement): string | undefined {
  if (isTruncated(element)) return 'truncated';
  const isTiny = parseFloat(getComputedStyle(element).fontSize) < MIN_FITTED_FONT_SIZE;
  if (isTiny && getNativeProps(element).adjustsFontSizeToFit) return 'too small';
  const wordRanges = listWordRanges(element);
  if (wordRanges.some((range) => range.getClientRects().length > 1)) return 'broken word';

  const words = wordRanges.map((range) => range.getBoundingClientRect());
  const ancestors = listAncestors(element);
  const screenBox = new DOMRect(0, 0, innerWidth, innerHeight);
  const isOffScreen = words.some((word) => exceedsWidth(word, screenBox));
  if (isOffScreen && !ancestors.some(isHorizontalScrollView)) return 'off screen';

  for (const ancestor of ancestors) {
    if (isScrollView(ancestor)) break;
    const box = ancestor.getBoundingClientRect();
    if (hasVisibleEdge(ancestor) && words.some((word) => exceedsBox(word, box))) return 'overflow';
  }
  return undefined;
}

function isPlaceholderTruncated(input: HTMLInputElement): boolean {
  if (input.value !== '') return false;
  const context = document.createElement('canvas').getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');
  const { fontSize, fontFamily } = getComputedStyle(input);
  context.font = `${fontSize} ${fontFamily}`;
  return context.measureText(input.placeholder).width > input.clientWidth + TOLERANCE;
}

function isFieldCovered(field: HTMLElement, keyboardHeight: number): boolean {
  if (!field.checkVisibility({ opacityProperty: true })) return true;
  const elements = [field, ...listAncestors(field).filter(isScrollView)];
  const boxes = elements.map((element) => element.getBoundingClientRect());
  const top = Math.max(0, ...boxes.map((box) => box.top));
  const bottom = Math.min(innerHeight - keyboardHeight, ...boxes.map((box) => box.bottom));
  return bottom - top + TOLERANCE < Math.min(field.offsetHeight, MIN_VISIBLE_FIELD_HEIGHT);
}

export function listCheckedTexts(): HTMLElement[] {
  return listVisibleElements(TEXT_SELECTOR)
    .filter((element) => element.textContent.length >= MIN_TEXT_LENGTH)
    .filter((element) => element.checkVisibility({ opacityProperty: true }));
}

export function formatDefect(kind: string, text: string | null): string {
  return `${kind}: ${JSON.stringify(text?.slice(0, MAX_QUOTE_LENGTH))}`;
}

/** Describes each defect of the active screen, including the parts that are scrolled out of view. */
export function listLayoutDefects(keyboardHeight: number): string[] {
  const defects = new Set<string>();
  for (const element of listCheckedTexts()) {
    const kind = findTextDefect(element);
    if (kind) defects.add(formatDefect(kind, element.textContent));
  }
  for (const input of listVisibleElements(FIELD_SELECTOR)) {
    if (input instanceof HTMLInputElement && isPlaceholderTruncated(input)) {
      defects.add(formatDefect('truncated', input.placeholder));
    }
  }
  const field = findField();
  if (keyboardHeight > 0 && field && isFieldCovered(field, keyboardHeight)) {
    defects.add(formatDefect('covered field', field.ariaLabel));
  }
  return [...defects];
}
