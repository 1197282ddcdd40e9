import type { CDPSession, Page } from 'playwright-core';

export const VIEWPORTS = {
  phone: { width: 390, height: 844, insets: { top: 54, bottom: 34, left: 0, right: 0 } },
  landscape: { width: 844, height: 390, insets: { top: 0, bottom: 21, left: 54, right: 54 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0, left: 0, right: 0 } },
  smallLandscape: { width: 568, height: 320, insets: { top: 0, bottom: 0, left: 0, right: 0 } },
  // Not a device: it shows what a small phone scrolls through.
  smallTall: { width: 320, height: 1400, insets: { top: 20, bottom: 0, left: 0, right: 0 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20, left: 0, right: 0 } },
  tabletLandscape: { width: 1180, height: 820, insets: { top: 24, bottom: 20, left: 0, right: 0 } },
};

export type ViewportName = keyof typeof VIEWPORTS;

/** Approximate heights of the iOS keyboard with its suggestion bar. */
export const KEYBOARD_HEIGHTS: Record<ViewportName, number> = {
  phone: 336,
  landscape: 209,
  small: 253,
  smallLandscape: 193,
  smallTall: 253,
  tablet: 337,
  tabletLandscape: 422,
};

export const ALL_VIEWPORTS: ViewportName[] = ['phone', 'landscape', 'small', 'tablet'];

/** Resizes the page and sets its env(safe-area-inset-*) values, as rotating a device does. */
export async function applyViewport(
  page: Page,
  devTools: CDPSession,
  viewportName: ViewportName,
): Promise<void> {
  const { width, height, insets } = VIEWPORTS[viewportName];
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}
