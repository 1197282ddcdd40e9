import type { Page } from 'playwright-core';
import type { ClientOptions, Harness } from './harness';
import type { ViewportName } from './viewports';

export type SceneContext = Pick<Harness, 'serverUrl' | 'openClient'> & {
  page: Page;
  /** Captures an intermediate state as `<scene name>-<stateName>`. */
  capture: (stateName: string, viewports?: ViewportName[]) => Promise<void>;
};

/** Each file in e2e/screenshots exports `scenes: Scene[]`. */
export type Scene = ClientOptions & {
  name: string;
  /** Defaults to the phone in portrait. The page is resized in place, so `run` runs once. */
  viewports?: ViewportName[];
  /** Drives the app to the state to capture, and waits until that state is visible. */
  run: (context: SceneContext) => Promise<void>;
};
