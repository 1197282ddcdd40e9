import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { z } from 'zod';
import { findNonProductionModules } from './bundleModules';
import { MOBILE_DIRECTORY, ROOT_DIRECTORY, runExpoExport } from './expoCli';

const PLATFORMS = ['ios', 'android'];
const SERVER_ENTRY_POINTS = ['apps/server/src/main.ts'];
const SERVER_OUTPUT_DIRECTORY = 'dist/server';
const MOBILE_OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');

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

async function buildServer(): Promise<void> {
  const { metafile } = await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: SERVER_ENTRY_POINTS,
    entryNames: '[name]',
    outdir: SERVER_OUTPUT_DIRECTORY,
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    metafile: true,
  });
  assertProductionBundle('server', Object.keys(metafile.inputs));
}

async function listHermesModules(platform: string): Promise<string[]> {
  const bundleDirectory = path.join(MOBILE_OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileNames = await readdir(bundleDirectory);
  const sourceMapName = fileNames.find((fileName) => fileName.endsWith('.hbc.map'));
  if (sourceMapName === undefined) {
    throw new Error(`No Hermes source map (*.hbc.map) in ${bundleDirectory}`);
  }
  const sourceMapText = await readFile(path.join(bundleDirectory, sourceMapName), 'utf8');
  const { sources } = sourceMapSchema.parse(JSON.parse(sourceMapText));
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

void buildServer().then(buildApp);
