import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './dev/browser/workletsPlugin.js';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

// Libraries ship their browser implementations as `.web.js` files.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];
const pages = ['dev/browser/index.html', 'dev/browser/phone.html'].map(resolvePath);

export default defineConfig(({ mode }) => {
  const workletsPlugin = createWorkletsPlugin({ cacheDirectory: resolvePath('build/worklets') });
  return {
    root: resolvePath('dev/browser'),
    base: '/preview/',
    appType: 'mpa',
    logLevel: 'warn',
    clearScreen: false,
    plugins: [react(), workletsPlugin],
    define: { __DEV__: mode === 'development', global: 'globalThis' },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, plugins: [workletsPlugin] } },
    build: {
      outDir: resolvePath('build/preview'),
      emptyOutDir: true,
      // The build is only served on loopback, so build time matters more than size.
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { input: pages, checks: { bundlerTimings: false } },
    },
  };
});
