import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { transformAsync } from '@babel/core';

const require = createRequire(import.meta.url);
const { version: pluginVersion } = require('react-native-worklets/package.json');

const MAY_CONTAIN_WORKLETS = /['"](worklet|react-native-(reanimated|worklets|gesture-handler))['"]/;

/**
 * Creates the Vite plugin that compiles worklets. Reanimated reads a worklet's dependencies from
 * the closure that Babel attaches, so nothing animates without it. Babel is the slowest step of a
 * build, so its output is cached in `cacheDirectory`.
 */
export function createWorkletsPlugin({ cacheDirectory }) {
  async function compileWorklets(source, filename) {
    const hash = createHash('sha256').update(`${pluginVersion}${filename}${source}`).digest('hex');
    const cachePath = join(cacheDirectory, `${hash}.json`);
    if (existsSync(cachePath)) {
      return JSON.parse(readFileSync(cachePath, 'utf8'));
    }
    const { code, map } = await transformAsync(source, {
      filename,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: ['jsx'] },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    mkdirSync(cacheDirectory, { recursive: true });
    writeFileSync(cachePath, JSON.stringify({ code, map }));
    return { code, map };
  }

  return {
    name: 'worklets',
    transform: { filter: { id: /\.jsx?$/, code: MAY_CONTAIN_WORKLETS }, handler: compileWorklets },
  };
}
