// Builds both release bundles, with source maps, into build/<platform>/.
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import { RELEASE_BUNDLES, ROOT_DIRECTORY } from './releaseBundles.mjs';

for (const { platform, outputDirectory, bundlePath, sourceMapPath } of RELEASE_BUNDLES) {
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  const options = [
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // The native builds also give Hermes unminified source.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ];
  execFileSync('npx', ['react-native', 'bundle', ...options], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
}
