import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { z } from 'zod';
import { parseCaptureOptions, type CaptureOptions } from './harness/captureOptions';
import { captureFailure, captureVariants } from './harness/captureVariants';
import { startHarness, type Client, type ClientOptions, type Harness } from './harness/harness';
import type { Scene } from './harness/scene';

const SCENE_DIRECTORY = path.join(__dirname, 'screenshots');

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

/** Returns the errors of the scene: a failed step, and every uncaught exception of its pages. */
async function captureScene(
  harness: Harness,
  scene: Scene,
  options: CaptureOptions,
): Promise<unknown[]> {
  const clients: Client[] = [];
  const openClient = async (clientOptions?: ClientOptions): Promise<Client> => {
    const openedClient = await harness.openClient(clientOptions);
    clients.push(openedClient);
    return openedClient;
  };
  const client = await openClient({ deviceScaleFactor: options.deviceScaleFactor, ...scene });
  const errors: unknown[] = [];
  try {
    await scene.run({
      page: client.page,
      serverUrl: harness.serverUrl,
      openClient,
      capture: (stateName, viewports) =>
        captureVariants(client, `${scene.name}-${stateName}`, options, viewports),
    });
    if (scene.viewports?.length !== 0) {
      await captureVariants(client, scene.name, options, scene.viewports);
    }
  } catch (error) {
    errors.push(error);
    await captureFailure(client, scene.name);
  }
  await Promise.all(clients.map(({ close }) => close()));
  return [...clients.flatMap(({ pageErrors }) => pageErrors), ...errors];
}

async function captureScreenshots(options: CaptureOptions): Promise<void> {
  const { filters, jobCount } = options;
  const scenes = await loadScenes(filters);
  if (scenes.length === 0) throw new Error(`No scene name contains any of: ${filters.join(', ')}`);

  const harness = await startHarness();
  const captureNextScenes = async (): Promise<void> => {
    for (let scene = scenes.shift(); scene; scene = scenes.shift()) {
      for (const error of await captureScene(harness, scene, options)) {
        console.error(`Scene ${scene.name} failed:`, error);
        process.exitCode = 1;
      }
    }
  };
  try {
    await Promise.all(Array.from({ length: jobCount }, captureNextScenes));
  } finally {
    await harness.stop();
  }
}

void captureScreenshots(parseCaptureOptions(process.argv.slice(2)));
