import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, utimes } from 'node:fs/promises';
import path from 'node:path';
import { lock } from 'proper-lockfile';
import { glob } from 'tinyglobby';
import { MOBILE_DEV_DIRECTORY, ROOT_DIRECTORY, runExpoExport } from '../../tools/expoCli';

const CACHE_DIRECTORY = path.join(MOBILE_DEV_DIRECTORY, '.cache');
const EXPORTS_DIRECTORY = path.join(CACHE_DIRECTORY, 'exports');
const STAGING_DIRECTORY = path.join(CACHE_DIRECTORY, 'staging');

const SOURCE_PATTERNS = ['apps/mobile/**', 'packages/*/src/**', 'package-lock.json'];
const IGNORED_PATTERNS = [
  '**/*.test.*',
  '**/node_modules/**',
  'apps/mobile/{android,dist,ios,test}/**',
];

const HASH_LENGTH = 16;
const UNUSED_EXPORT_LIFETIME_MS = 60 * 60 * 1000;
const LOCK_OPTIONS = { stale: 30_000, retries: { retries: 2400, factor: 1, minTimeout: 500 } };

async function getExportDirectory(): Promise<string> {
  const filePaths = await glob(SOURCE_PATTERNS, { cwd: ROOT_DIRECTORY, ignore: IGNORED_PATTERNS });
  const hash = createHash('sha256');
  for (const filePath of filePaths.sort()) {
    hash.update(filePath).update(await readFile(path.join(ROOT_DIRECTORY, filePath)));
  }
  return path.join(EXPORTS_DIRECTORY, hash.digest('hex').slice(0, HASH_LENGTH));
}

async function removeUnusedExports(): Promise<void> {
  for (const name of await readdir(EXPORTS_DIRECTORY)) {
    const directory = path.join(EXPORTS_DIRECTORY, name);
    const { mtimeMs } = await stat(directory);
    if (Date.now() - mtimeMs > UNUSED_EXPORT_LIFETIME_MS) await rm(directory, { recursive: true });
  }
}

async function buildExport(): Promise<string> {
  await mkdir(EXPORTS_DIRECTORY, { recursive: true });
  const releaseLock = await lock(EXPORTS_DIRECTORY, LOCK_OPTIONS);
  try {
    // The previous holder of the lock may have built these sources already.
    const exportDirectory = await getExportDirectory();
    if (existsSync(exportDirectory)) return exportDirectory;

    const flags = ['--platform', 'web', '--no-minify', '--output-dir', STAGING_DIRECTORY];
    await runExpoExport(MOBILE_DEV_DIRECTORY, flags);
    await removeUnusedExports();
    await rename(STAGING_DIRECTORY, exportDirectory);
    return exportDirectory;
  } finally {
    await releaseLock();
  }
}

/**
 * Returns the directory of the dev entry's web export, and builds it if a source file changed.
 * An export is named by the hash of its sources and never modified, so processes can share it.
 */
export async function prepareWebExport(): Promise<string> {
  const cachedDirectory = await getExportDirectory();
  const exportDirectory = existsSync(cachedDirectory) ? cachedDirectory : await buildExport();
  const now = new Date();
  await utimes(exportDirectory, now, now);
  return exportDirectory;
}
