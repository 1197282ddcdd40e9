/** react-native-web renders each outermost `Text` with this attribute. */
export const TEXT_SELECTOR = '[dir="auto"]:not(input, textarea)';
export const FIELD_SELECTOR = 'input[dir], textarea';

/** The React Native props that react-native-web ignores. */
type NativeProps = {
  adjustsFontSizeToFit?: boolean;
  allowFontScaling?: boolean;
  behavior?: string;
  hitSlop?: number | Partial<Record<'left' | 'right' | 'top' | 'bottom', number>>;
  maxFontSizeMultiplier?: number;
};

type Fiber = { type: unknown; memoizedProps: NativeProps | null; return: Fiber | null };

function isFiber(value: unknown): value is Fiber {
  return typeof value === 'object' && value !== null && 'memoizedProps' in value;
}

/** Returns the props of the components between `element` and its parent element. */
export function getNativeProps(element: Element): NativeProps {
  // React stores the fiber on the element, under a key with a random suffix.
  const hostFiber = Object.values(element).find(isFiber);
  let props: NativeProps = {};
  for (let fiber = hostFiber?.return; fiber; fiber = fiber.return) {
    if (typeof fiber.type === 'string') break;
    props = { ...fiber.memoizedProps, ...props };
  }
  return props;
}

export function listElements(selector: string, root: ParentNode = document): HTMLElement[] {
  return Array.from(root.querySelectorAll<HTMLElement>(selector));
}

export function listAncestors(element: HTMLElement): HTMLElement[] {
  const parent = element.parentElement;
  return parent ? [parent, ...listAncestors(parent)] : [];
}

/** An inactive tab or a covered sheet stays rendered behind the active one. */
function isInactiveScreen(element: HTMLElement): boolean {
  const isFullSize =
    element.offsetWidth >= innerWidth / 2 && element.offsetHeight >= innerHeight / 2;
  return element.ariaHidden === 'true' && isFullSize;
}

/** Lists the matches in the top modal, or else in the active screen. */
export function listVisibleElements(selector: string): HTMLElement[] {
  return listElements(selector, listElements('[aria-modal="true"]').at(-1))
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .filter((element) => !listAncestors(element).some(isInactiveScreen));
}

export function getContentBounds(element: HTMLElement): DOMRect {
  const range = document.createRange();
  range.selectNodeContents(element);
  return range.getBoundingClientRect();
}

const WIDTH_TOLERANCE = 0.02;

/** True if `numberOfLines` cuts the text of `element`. */
export function isTruncated(element: HTMLElement): boolean {
  const { textOverflow, whiteSpace, fontSize } = getComputedStyle(element);
  if (textOverflow !== 'ellipsis') return false;
  if (whiteSpace !== 'nowrap') {
    return element.scrollHeight - element.clientHeight > parseFloat(fontSize) / 2;
  }
  const excessWidth = getContentBounds(element).width - element.getBoundingClientRect().width;
  return excessWidth > WIDTH_TOLERANCE || element.scrollWidth > element.clientWidth + 1;
}

export function addStyleSheet(rules: string): CSSStyleSheet {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(rules);
  document.adoptedStyleSheets.push(styleSheet);
  return styleSheet;
}
