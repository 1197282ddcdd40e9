// The files of this directory run in the page. captureVariants.ts bundles and injects them.
import { listAccessibilityDefects } from './accessibilityDefects';
import { findField, hideKeyboard, showKeyboard } from './keyboard';
import { listLayoutDefects } from './layoutDefects';
import { resetTexts, scaleTexts } from './textLayout';

/** A layout pass may mount texts, which the next pass scales. */
const LAYOUT_PASS_COUNT = 3;
const LAYOUT_PASS_INTERVAL_MS = 150;

type DeviceState = { language: string; fontScale: number; keyboardHeight: number };

/** Defined by the dev entry. */
declare const deviceEmulator: {
  setFontScale: (fontScale: number) => void;
  setKeyboardVisible: (isVisible: boolean) => void;
};

function notifyApp({ language, fontScale, keyboardHeight }: DeviceState): void {
  // The server's pages and emails do not run the app.
  if (!('deviceEmulator' in globalThis)) return;
  if (language !== document.documentElement.lang) {
    document.documentElement.lang = language;
    // Emits an AppState change, on which the app calls getPreferredLanguages again.
    document.dispatchEvent(new Event('visibilitychange'));
  }
  deviceEmulator.setFontScale(fontScale);
  deviceEmulator.setKeyboardVisible(keyboardHeight > 0);
}

async function waitForLayout(): Promise<void> {
  await new Promise((resolve) => requestAnimationFrame(resolve));
  await new Promise((resolve) => setTimeout(resolve, LAYOUT_PASS_INTERVAL_MS));
}

async function applyDeviceState(state: DeviceState): Promise<void> {
  hideKeyboard();
  notifyApp(state);
  for (let passIndex = 0; passIndex < LAYOUT_PASS_COUNT; passIndex += 1) {
    scaleTexts(state.fontScale);
    if (state.keyboardHeight > 0) showKeyboard(state.keyboardHeight);
    await waitForLayout();
  }
  scaleTexts(state.fontScale);
}

function resetDeviceState(): void {
  hideKeyboard();
  resetTexts();
  notifyApp({ language: 'en', fontScale: 1, keyboardHeight: 0 });
}

const tools = {
  applyDeviceState,
  resetDeviceState,
  listAccessibilityDefects,
  listLayoutDefects,
  hasField: (): boolean => findField() !== undefined,
};

declare global {
  var captureTools: typeof tools;
}

globalThis.captureTools = tools;
