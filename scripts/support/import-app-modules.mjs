import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';
import { build } from 'vite';
import { skiaExports } from './skia.mjs';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const ENTRY_ID = 'virtual:app-modules';

const require = createRequire(import.meta.url);

function requireLibrary(name) {
  return name === '@shopify/react-native-skia' ? skiaExports : require(name);
}

function createEntryPlugin(modulePaths) {
  const source = modulePaths
    .map(modulePath => path.join(PROJECT_DIRECTORY, modulePath))
    .map(absolutePath => `export * from ${JSON.stringify(absolutePath)};`)
    .join('\n');
  return {
    name: 'app-modules-entry',
    resolveId: id => (id === ENTRY_ID ? id : null),
    load: id => (id === ENTRY_ID ? source : null),
  };
}

/**
 * Resolves to the CommonJS source of `modulePaths`, which are relative to the
 * project directory, such as 'src/domain/jobs/job.js'. They are bundled into one
 * scope, so no loader or import getter adds to their timings.
 */
export async function bundleAppModules(modulePaths) {
  const { output } = await build({
    configFile: false,
    root: PROJECT_DIRECTORY,
    logLevel: 'warn',
    plugins: [createEntryPlugin(modulePaths)],
    build: {
      ssr: true,
      write: false,
      rolldownOptions: {
        input: ENTRY_ID,
        moduleTypes: { '.js': 'jsx' },
        output: { format: 'cjs', strict: true },
      },
    },
  });
  return output[0].code;
}

/**
 * Resolves to the merged exports of `modulePaths`. The modules may import Skia,
 * which runs on CanvasKit, but not React Native.
 */
export async function importAppModules(modulePaths) {
  const source = await bundleAppModules(modulePaths);
  const exports = {};
  const runBundle = compileFunction(source, ['exports', 'require']);
  runBundle(exports, requireLibrary);
  return exports;
}
