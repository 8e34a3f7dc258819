import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import {
  drawOffscreen,
  getSkiaExports,
} from '@shopify/react-native-skia/lib/module/headless';

// The native container needs Skia's JSI view API, which Jest lacks.
jest.mock('@shopify/react-native-skia/lib/module/sksg/Container', () =>
  jest.requireActual('@shopify/react-native-skia/lib/module/sksg/Container.js'),
);

// Initialises the Skia instance that drawOffscreen uses.
getSkiaExports();

/** Returns `{ width, height, data }` of an SkImage; `data` is unpremultiplied RGBA. */
export function readImagePixels(image) {
  const size = { width: image.width(), height: image.height() };
  const data = image.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  return { ...size, data };
}

/** Draws the children of a Canvas offscreen and resolves to their pixels. Needs real timers. */
export async function renderPixels(scene, { width, height }) {
  const surface = Skia.Surface.Make(width, height);
  surface.getCanvas().clear(Skia.Color('transparent'));
  // drawOffscreen awaits its own commit, which act() would defer indefinitely.
  const actEnvironment = jest.replaceProperty(
    global,
    'IS_REACT_ACT_ENVIRONMENT',
    false,
  );
  const image = await drawOffscreen(surface, scene);
  actEnvironment.restore();
  const pixels = readImagePixels(image);
  image.dispose();
  surface.dispose();
  return pixels;
}

/** Returns `[red, green, blue, alpha]`, each from 0 to 255. */
export function getPixel({ width, data }, x, y) {
  const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
  return Array.from(data.subarray(offset, offset + 4));
}

/** Counts the pixels in which some channel differs by more than `tolerance`. */
export function countChangedPixels(first, second, tolerance = 4) {
  let changedCount = 0;
  for (let offset = 0; offset < first.data.length; offset += 4) {
    const isChanged = [0, 1, 2, 3].some(
      channel =>
        Math.abs(first.data[offset + channel] - second.data[offset + channel]) >
        tolerance,
    );
    changedCount += Number(isChanged);
  }
  return changedCount;
}
