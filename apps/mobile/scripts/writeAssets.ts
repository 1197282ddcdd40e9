import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { listAppIcons } from './art/appIcons';
import { listAvatars, listEmojis } from './art/avatars';
import { listBadges, listLockedBadges } from './art/badges';
import { listCardBacks } from './art/cardBacks';
import { listCardFaces, listSuitSymbols } from './art/cardFaces';
import { listChestImages } from './art/chest';
import { listDecorations, listIllustrations } from './art/illustrations';
import { listMatMotifs } from './art/matMotifs';
import type { Asset } from './asset';
import { listMusic } from './sounds/music';
import { listSoundEffects } from './sounds/soundEffects';

function getFileName(asset: Asset): string {
  return `${asset.name}.${asset.extension}`;
}

async function writeGroup(groupDirectory: string, assets: Asset[]): Promise<void> {
  await mkdir(groupDirectory, { recursive: true });
  await Promise.all(
    assets.map(async (asset) => {
      await writeFile(path.join(groupDirectory, getFileName(asset)), await asset.render());
    }),
  );
}

/** Each asset is a getter, because imports would evaluate some 500 modules at start-up. */
function formatGroupExport(groupName: string, assets: Asset[]): string {
  const getters = assets.map((asset) => {
    const assetPath = `./${groupName}/${getFileName(asset)}`;
    return `  get '${asset.name}'(): number { return require('${assetPath}'); },`;
  });
  return [`export const ${groupName} = {`, ...getters, '};', ''].join('\n');
}

/** Renders every asset, and an index.ts that exports one object per group. */
export async function writeAssets(outputDirectory: string): Promise<void> {
  const bundledGroups = Object.entries({
    avatars: listAvatars(),
    cardBacks: listCardBacks(),
    cardFaces: listCardFaces('classic'),
    heritageCardFaces: listCardFaces('heritage'),
    midnightCardFaces: listCardFaces('midnight'),
    modernCardFaces: listCardFaces('modern'),
    badges: listBadges(),
    lockedBadges: listLockedBadges(),
    chestImages: listChestImages(),
    decorations: listDecorations(),
    emojis: listEmojis(),
    illustrations: listIllustrations(),
    matMotifs: listMatMotifs(),
    music: listMusic(),
    sounds: listSoundEffects(),
    suitSymbols: listSuitSymbols(),
  });

  for (const [groupName, assets] of bundledGroups) {
    await writeGroup(path.join(outputDirectory, groupName), assets);
  }
  // Only app.config.js refers to the app icons, so the index omits them.
  await writeGroup(path.join(outputDirectory, 'appIcons'), listAppIcons());

  const groupExports = bundledGroups.map(([name, assets]) => formatGroupExport(name, assets));
  await writeFile(path.join(outputDirectory, 'index.ts'), groupExports.join('\n'));
}
