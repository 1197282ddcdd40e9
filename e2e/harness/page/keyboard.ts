import {
  addStyleSheet,
  FIELD_SELECTOR,
  getNativeProps,
  listElements,
  listVisibleElements,
} from './elements';

addStyleSheet(`
  [data-avoids-keyboard] { padding-bottom: var(--keyboard-overlap) !important; }
  html[data-keyboard]::after {
    content: 'Keyboard';
    position: fixed;
    inset: auto 0 0;
    z-index: 100000;
    height: var(--keyboard-height);
    display: grid;
    place-items: center;
    background: #3a3a3c;
    color: #aeaeb2;
    font: 17px sans-serif;
  }
`);

/** Returns the focused text field, or else the first one. */
export function findField(): HTMLElement | undefined {
  const fields = listVisibleElements(FIELD_SELECTOR);
  return fields.find((field) => field === document.activeElement) ?? fields[0];
}

/** Covers the bottom of the screen, pads each `KeyboardAvoidingView`, and reveals the field. */
export function showKeyboard(height: number): void {
  document.documentElement.toggleAttribute('data-keyboard', true);
  document.documentElement.style.setProperty('--keyboard-height', `${height}px`);
  for (const view of listElements('div')) {
    if (getNativeProps(view).behavior !== 'padding') continue;
    // React Native takes the view's frame relative to its parent, not to the screen.
    const overlap = view.offsetTop + view.offsetHeight - (innerHeight - height);
    view.toggleAttribute('data-avoids-keyboard', true);
    view.style.setProperty('--keyboard-overlap', `${Math.max(0, overlap)}px`);
  }
  const field = findField();
  field?.focus({ preventScroll: true });
  field?.scrollIntoView({ block: 'nearest' });
}

export function hideKeyboard(): void {
  document.documentElement.removeAttribute('data-keyboard');
  for (const view of listElements('[data-avoids-keyboard]')) {
    view.removeAttribute('data-avoids-keyboard');
  }
}
