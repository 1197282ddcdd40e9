// Bundles the server, its workers and its command into dist/. Dependencies stay in node_modules.
import { buildSync } from 'esbuild';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import manifest from '../package.json';

const SERVER_DIRECTORY = path.join(__dirname, '..');
const WORKSPACE_SCOPE = '@card-table/';

const { metafile } = buildSync({
  absWorkingDir: SERVER_DIRECTORY,
  entryPoints: {
    main: 'src/main.ts',
    botWorker: 'src/bots/botWorker.ts',
    rulesWorker: 'src/customGames/rulesWorker.ts',
    moderator: 'src/moderation/moderatorMain.ts',
  },
  outdir: 'dist',
  bundle: true,
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith(WORKSPACE_SCOPE)),
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  metafile: true,
});

// The root build checks these inputs for dev and test modules.
writeFileSync(path.join(SERVER_DIRECTORY, 'dist/metafile.json'), JSON.stringify(metafile));
