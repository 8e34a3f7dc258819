import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

// React Native Skia's headless build reads the global CanvasKit.
global.CanvasKit = await require('canvaskit-wasm/bin/full/canvaskit')();
const headless = require('@shopify/react-native-skia/lib/commonjs/headless');

/** What '@shopify/react-native-skia' exports in Node: `Skia`, its enums and its scene components. */
export const skiaExports = { ...headless, ...headless.getSkiaExports() };
