import { readdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { z } from 'zod';
import { ROOT_DIRECTORY } from '../tools/expoCli';
import { startHarness, type Client, type ClientOptions, type Harness } from './harness/harness';
import type { Scene } from './harness/scene';
import type { ViewportName } from './harness/viewports';

const SCENE_DIRECTORY = path.join(__dirname, 'screenshots');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const DEVICE_SCALE_FACTOR = 2;
const LAYOUT_SETTLE_MS = 500;

const sceneModuleSchema = z.object({ scenes: z.array(z.custom<Scene>()) });

async function loadScenes(filters: string[]): Promise<Scene[]> {
  const scenes: Scene[] = [];
  for (const fileName of await readdir(SCENE_DIRECTORY)) {
    const fileUrl = pathToFileURL(path.join(SCENE_DIRECTORY, fileName));
    scenes.push(...sceneModuleSchema.parse(await import(fileUrl.href)).scenes);
  }
  if (filters.length === 0) return scenes;
  return scenes.filter((scene) => filters.some((filter) => scene.name.includes(filter)));
}

async function captureViewports(
  client: Client,
  name: string,
  viewports: ViewportName[] = ['phone'],
): Promise<void> {
  for (const viewportName of viewports) {
    await client.setViewport(viewportName);
    await client.page.waitForTimeout(LAYOUT_SETTLE_MS);
    const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.${viewportName}.png`);
    await client.page.screenshot({ path: outputPath });
    console.log(path.relative(ROOT_DIRECTORY, outputPath));
  }
  await client.setViewport('phone');
}

/** Returns the errors of the scene: a failed step, and every uncaught exception of its pages. */
async function captureScene(harness: Harness, scene: Scene): Promise<unknown[]> {
  const clients: Client[] = [];
  const openClient = async (options?: ClientOptions): Promise<Client> => {
    const openedClient = await harness.openClient(options);
    clients.push(openedClient);
    return openedClient;
  };
  const client = await openClient({ deviceScaleFactor: DEVICE_SCALE_FACTOR, ...scene });
  const errors: unknown[] = [];
  try {
    await scene.run({
      page: client.page,
      serverUrl: harness.serverUrl,
      openClient,
      capture: (stateName, viewports) =>
        captureViewports(client, `${scene.name}-${stateName}`, viewports),
    });
    await captureViewports(client, scene.name, scene.viewports);
  } catch (error) {
    errors.push(error);
    await captureViewports(client, `${scene.name}-FAILED`);
  }
  await Promise.all(clients.map(({ close }) => close()));
  return [...clients.flatMap(({ pageErrors }) => pageErrors), ...errors];
}

async function captureScreenshots(filters: string[]): Promise<void> {
  const scenes = await loadScenes(filters);
  if (scenes.length === 0) throw new Error(`No scene name contains any of: ${filters.join(', ')}`);

  const harness = await startHarness();
  const captureNextScenes = async (): Promise<void> => {
    for (let scene = scenes.shift(); scene; scene = scenes.shift()) {
      for (const error of await captureScene(harness, scene)) {
        console.error(`Scene ${scene.name} failed:`, error);
        process.exitCode = 1;
      }
    }
  };
  try {
    await Promise.all(Array.from({ length: availableParallelism() }, captureNextScenes));
  } finally {
    await harness.stop();
  }
}

void captureScreenshots(process.argv.slice(2));
