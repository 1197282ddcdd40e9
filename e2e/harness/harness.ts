import { chromium, type Browser, type Page } from 'playwright-core';
import which from 'which';
import {
  startServerProcess,
  type ServerProcessOptions,
} from '../../apps/server/test/serverProcess';
import { startStaticServer } from './staticServer';
import { applyViewport, type ViewportName } from './viewports';
import { prepareWebExport } from './webExport';

const ACTION_TIMEOUT_MS = 60_000;
const PLAYOUT_BUDGET_SCALE = 0.01;
const CHROMIUM_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-quic',
  // A phone plays sounds without a prior touch.
  '--autoplay-policy=no-user-gesture-required',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  '--use-fake-device-for-media-stream',
];

export type ClientOptions = {
  /** The route to open. Defaults to Home. */
  path?: string;
  /** Device storage at first launch. Each value is stored as JSON. */
  storage?: Record<string, unknown>;
  /** Multiplies the app's animation and bot delays. Defaults to zero. */
  paceScale?: number;
  deviceScaleFactor?: number;
};

/** One device: an isolated browser context that runs the app's dev entry. */
export type Client = {
  page: Page;
  /** Uncaught exceptions of the page so far. */
  pageErrors: Error[];
  setViewport: (viewportName: ViewportName) => Promise<void>;
  close: () => Promise<void>;
};

export type Harness = {
  serverUrl: string;
  openClient: (options?: ClientOptions) => Promise<Client>;
  stop: () => Promise<void>;
};

type Addresses = { appUrl: string; serverUrl: string };

async function openClient(
  browser: Browser,
  { appUrl, serverUrl }: Addresses,
  { path = '/', storage = {}, paceScale = 0, deviceScaleFactor = 1 }: ClientOptions,
): Promise<Client> {
  const localStorage = Object.entries(storage).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  const context = await browser.newContext({
    baseURL: appUrl,
    deviceScaleFactor,
    hasTouch: true,
    locale: 'en-US',
    storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const timing = { paceScale, playoutBudgetScale: PLAYOUT_BUDGET_SCALE };
  await context.addInitScript(
    `globalThis.serviceOverrides = ${JSON.stringify({ serverUrl, timing })};
    serviceOverrides.getPreferredLanguages = () => [document.documentElement.lang];`,
  );

  const page = await context.newPage();
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  const devTools = await context.newCDPSession(page);
  const setViewport = (viewportName: ViewportName): Promise<void> =>
    applyViewport(page, devTools, viewportName);

  await setViewport('phone');
  await page.goto(path);
  return { page, pageErrors, setViewport, close: () => context.close() };
}

/** Starts a real server, a static server for the web export, and Chromium. */
export async function startHarness(serverOptions?: ServerProcessOptions): Promise<Harness> {
  const executablePath = process.env.CHROMIUM_PATH ?? (await which('chromium'));
  const exportDirectory = await prepareWebExport();
  const server = await startServerProcess(serverOptions);
  const staticServer = await startStaticServer(exportDirectory);
  const browser = await chromium.launch({ executablePath, args: CHROMIUM_FLAGS });
  const addresses = { appUrl: staticServer.url, serverUrl: server.url };

  return {
    serverUrl: server.url,
    openClient: (options = {}) => openClient(browser, addresses, options),
    stop: async () => {
      await browser.close();
      staticServer.stop();
      await server.stop();
    },
  };
}
