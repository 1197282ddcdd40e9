import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { findNonProductionModules } from './bundleModules';
import { MOBILE_DIRECTORY, ROOT_DIRECTORY, runExpoExport } from './expoCli';

const PLATFORMS = ['ios', 'android'];
const SERVER_METAFILE_PATH = path.join(ROOT_DIRECTORY, 'apps/server/dist/metafile.json');
const MOBILE_OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');

const metafileSchema = z.object({ inputs: z.record(z.string(), z.unknown()) });
const sourceMapSchema = z.object({ sources: z.array(z.string()).nonempty() });

function assertProductionBundle(bundleName: string, modulePaths: string[]): void {
  const nonProductionModules = findNonProductionModules(modulePaths);
  if (nonProductionModules.length > 0) {
    throw new Error(
      `The ${bundleName} bundle contains dev or test modules: ${nonProductionModules.join(', ')}`,
    );
  }
  console.log(`Built ${bundleName}: ${modulePaths.length} modules, none from dev/ or test/`);
}

async function readJson(filePath: string): Promise<unknown> {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

/** The server's own build script has run before this one. */
async function checkServerBundle(): Promise<void> {
  const { inputs } = metafileSchema.parse(await readJson(SERVER_METAFILE_PATH));
  assertProductionBundle('server', Object.keys(inputs));
}

async function listHermesModules(platform: string): Promise<string[]> {
  const bundleDirectory = path.join(MOBILE_OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileNames = await readdir(bundleDirectory);
  const sourceMapName = fileNames.find((fileName) => fileName.endsWith('.hbc.map'));
  if (sourceMapName === undefined) {
    throw new Error(`No Hermes source map (*.hbc.map) in ${bundleDirectory}`);
  }
  const sourceMap = await readJson(path.join(bundleDirectory, sourceMapName));
  const { sources } = sourceMapSchema.parse(sourceMap);
  // The checkout itself may be under a directory named dev or test.
  return sources.map((source) => source.replace(ROOT_DIRECTORY, ''));
}

async function buildApp(): Promise<void> {
  await runExpoExport(MOBILE_DIRECTORY, [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    MOBILE_OUTPUT_DIRECTORY,
  ]);
  for (const platform of PLATFORMS) {
    assertProductionBundle(platform, await listHermesModules(platform));
  }
}

void checkServerBundle().then(buildApp);
