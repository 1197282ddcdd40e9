// Renders the app's images and sounds into apps/mobile/generated, unless they are up to date.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { globSync } from 'tinyglobby';

const APP_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'generated');
const INPUT_HASH_PATH = path.join(OUTPUT_DIRECTORY, 'inputs.sha256');
const INPUT_PATTERNS = [
  'scripts/**/*.ts',
  'src/ui/tokens.ts',
  'src/ui/cards/facePalettes.ts',
  'package.json',
  '../../packages/progression/src/badges.ts',
  '../../packages/protocol/src/cosmetics.ts',
];

function hashInputs(): string {
  const hash = createHash('sha256');
  for (const inputPath of globSync(INPUT_PATTERNS, { cwd: APP_DIRECTORY, absolute: true }).sort()) {
    hash.update(readFileSync(inputPath));
  }
  return hash.digest('hex');
}

async function generateAssets(): Promise<void> {
  const inputHash = hashInputs();
  if (existsSync(INPUT_HASH_PATH) && readFileSync(INPUT_HASH_PATH, 'utf8') === inputHash) return;

  console.log('Rendering images and sounds into apps/mobile/generated');
  // Imported late, because loading the icon sets takes most of an up-to-date run.
  const { writeAssets } = await import('./writeAssets');
  await writeAssets(OUTPUT_DIRECTORY);
  writeFileSync(INPUT_HASH_PATH, inputHash);
}

void generateAssets();
