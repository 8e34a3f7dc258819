import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

// The libraries ship their browser implementations under these extensions.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const PROJECT_SOURCE = /^(?!.*node_modules).*\/(src|dev)\/.*\.js$/;
// Skia's Reanimated hooks find their inputs through their worklets' closures.
const WORKLET_LIBRARY_SOURCE =
  /react-native-skia\/lib\/module\/external\/reanimated\/.*\.js$/;

/** Compiles JSX in .js files and records what each worklet captures. */
function createBabelPlugin(filePattern) {
  return {
    name: 'babel',
    enforce: 'pre',
    transform: {
      filter: { id: filePattern },
      async handler(source, filename) {
        const { code, map } = await transformAsync(source, {
          filename,
          configFile: false,
          sourceMaps: true,
          plugins: [
            ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code, map };
      },
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
  };
  const libraryPlugin = createBabelPlugin(WORKLET_LIBRARY_SOURCE);
  return {
    root: import.meta.dirname,
    define,
    plugins: [createBabelPlugin(PROJECT_SOURCE), libraryPlugin],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      include: ['react/jsx-runtime'],
      rolldownOptions: {
        moduleTypes: { '.js': 'jsx' },
        plugins: [libraryPlugin],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      outDir: '../build/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: {
        checks: { moduleLevelDirective: false, importIsUndefined: false },
      },
    },
    server: { host: '127.0.0.1' },
  };
});
