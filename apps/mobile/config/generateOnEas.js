// The generated assets are git-ignored, so EAS Build does not receive them. This runs as npm's
// postinstall, because EAS's own post-install hook follows `expo prebuild`, which reads the icons.
const { execSync } = require('node:child_process');
const path = require('node:path');

if (process.env.EAS_BUILD === 'true') {
  execSync('npm run generate', { cwd: path.resolve(__dirname, '../../..'), stdio: 'inherit' });
}
