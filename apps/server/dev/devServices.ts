import { cors } from 'hono/cors';
import path from 'node:path';
import { createBotPool } from '../src/bots/botPool';
import type { Config } from '../src/config';
import { createRulesPool } from '../src/customGames/rulesPool';
import { createServices, type Services } from '../src/services';
import { consoleNotifier } from './consoleNotifier';
import { fakePurchaseVerifier } from './fakePurchaseVerifier';
import { getLanOrigin } from './lanAddress';

const BOT_WORKER_PATH = path.join(__dirname, 'botWorker.cjs');
export const RULES_WORKER_PATH = path.join(__dirname, 'rulesWorker.cjs');
const PREFLIGHT_MAX_AGE_SECONDS = 600;

/** Adds the fake store, CORS for the browser preview, and share links that work on the LAN. */
export function createDevServices(
  config: Config,
  playoutBudgetScale: number,
  overrides: Partial<Services> = {},
): Services {
  return createServices(config, {
    botPool: overrides.botPool ?? createBotPool(BOT_WORKER_PATH, playoutBudgetScale),
    rulesPool: overrides.rulesPool ?? createRulesPool(RULES_WORKER_PATH),
    notifier: consoleNotifier,
    purchaseVerifiers: { apple: fakePurchaseVerifier, google: fakePurchaseVerifier },
    middleware: [cors({ maxAge: PREFLIGHT_MAX_AGE_SECONDS })],
    getPublicUrl: getLanOrigin,
    ...overrides,
  });
}
