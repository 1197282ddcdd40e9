import path from 'node:path';
import { buildSync } from 'esbuild';
import type { Page } from 'playwright-core';
import { ROOT_DIRECTORY } from '../../tools/expoCli';
import type { CaptureOptions } from './captureOptions';
import type { Client } from './harness';
import { KEYBOARD_HEIGHTS, type ViewportName } from './viewports';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const HIDDEN_TEXT_STYLE = '* { -webkit-text-fill-color: transparent !important; }';

const { outputFiles: pageScripts } = buildSync({
  entryPoints: [path.join(__dirname, 'page/index.ts')],
  bundle: true,
  write: false,
});

type Variant = {
  viewportName: ViewportName;
  language: string;
  fontScale: number;
  keyboardHeight: number;
};

async function injectCaptureTools(page: Page): Promise<void> {
  if (await page.evaluate(() => 'captureTools' in globalThis)) return;
  for (const { text } of pageScripts) await page.evaluate(text);
}

function listVariants(
  viewportNames: ViewportName[],
  { languages, fontScales }: CaptureOptions,
): Variant[] {
  return languages.flatMap((language) =>
    viewportNames.flatMap((viewportName) =>
      fontScales.map((fontScale) => ({ viewportName, language, fontScale, keyboardHeight: 0 })),
    ),
  );
}

function getFileName(name: string, variant: Variant): string {
  const parts = [name, variant.viewportName];
  if (variant.language !== 'en') parts.push(variant.language);
  if (variant.fontScale !== 1) parts.push(`x${variant.fontScale}`);
  if (variant.keyboardHeight > 0) parts.push('keyboard');
  return `${parts.join('.')}.png`;
}

async function listAccessibilityDefects(page: Page): Promise<string[]> {
  const withText = await page.screenshot({ scale: 'css' });
  const withoutText = await page.screenshot({ scale: 'css', style: HIDDEN_TEXT_STYLE });
  return page.evaluate((screenshots) => captureTools.listAccessibilityDefects(screenshots), {
    withText: withText.toString('base64'),
    withoutText: withoutText.toString('base64'),
  });
}

async function captureVariant(
  { page, setViewport }: Client,
  name: string,
  variant: Variant,
  options: CaptureOptions,
): Promise<void> {
  await setViewport(variant.viewportName);
  const defects = await page.evaluate(async (state) => {
    await captureTools.applyDeviceState(state);
    return captureTools.listLayoutDefects(state.keyboardHeight);
  }, variant);
  if (options.checksAccessibility) defects.push(...(await listAccessibilityDefects(page)));
  if (options.savesOnlyDefects && defects.length === 0) return;

  const outputPath = path.join(OUTPUT_DIRECTORY, getFileName(name, variant));
  await page.screenshot({ path: outputPath });
  console.log([path.relative(ROOT_DIRECTORY, outputPath), ...defects].join('\n  ! '));
}

/** Captures the page's current state in each variant, then restores the English phone. */
export async function captureVariants(
  client: Client,
  name: string,
  options: CaptureOptions,
  sceneViewports: ViewportName[] = ['phone'],
): Promise<void> {
  const { page } = client;
  await injectCaptureTools(page);
  const variants = listVariants(options.viewports ?? sceneViewports, options);
  for (const variant of variants) await captureVariant(client, name, variant, options);

  if (options.includesKeyboard && (await page.evaluate(() => captureTools.hasField()))) {
    for (const variant of variants) {
      const keyboardHeight = KEYBOARD_HEIGHTS[variant.viewportName];
      await captureVariant(client, name, { ...variant, keyboardHeight }, options);
    }
  }
  await page.evaluate(() => captureTools.resetDeviceState());
  await client.setViewport('phone');
}

export async function captureFailure({ page }: Client, sceneName: string): Promise<void> {
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${sceneName}-FAILED.png`) });
}
