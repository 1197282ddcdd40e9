// The script that tools/benchBotsOnHermes.ts bundles and runs on the Hermes VM.
import './hermesPolyfills';
import type { MatchConfig } from '@card-table/engine';
import { measureSpeed } from './measureSpeed';

export interface HermesTask {
  configs: MatchConfig[];
  decisionCount: number;
  seed: number;
}

/** Substituted by the bundler, because the VM passes no arguments to a script. */
declare const HERMES_TASK: HermesTask;
declare function print(text: string): void;

for (const config of HERMES_TASK.configs) {
  const report = measureSpeed({
    config,
    decisionCount: HERMES_TASK.decisionCount,
    seed: HERMES_TASK.seed,
    // The VM has no finer clock, and none for CPU time.
    getTimeMs: Date.now,
  });
  print(JSON.stringify({ gameId: config.gameId, seatCount: config.seatCount, ...report }));
}
