import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import {
  createColumnsBlock,
  createDrawingBlock,
  createRowBlock,
  createTextBlock,
  fillRect,
} from '../../../src/drawing/document/blocks';
import { renderDocument } from '../../../src/drawing/document/render-document';
import { createServices } from '../../../src/services/create-services';
import { createFakeLibraries } from '../../../test/fakes/libraries';
import { decodeImageBytes } from '../../../test/images';

const { fonts } = createServices(createFakeLibraries());
const WHITE = '255,255,255';

/** Lists the distinct "r,g,b" colours in a pixel rect of a rendered document. */
function listColors({ base64 }, { x, y, width = 1, height = 1 }) {
  const image = decodeImageBytes(Buffer.from(base64, 'base64'));
  const pixels = image.readPixels(x, y, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  const colors = new Set();
  for (let offset = 0; offset < pixels.length; offset += 4) {
    colors.add(pixels.slice(offset, offset + 3).join());
  }
  image.dispose();
  return Array.from(colors);
}

function createRedBlock(height) {
  return createDrawingBlock({
    height,
    draw: (canvas, size) => fillRect(canvas, { x: 0, y: 0, ...size }, 'red'),
  });
}

test('the page starts with a strip of the four process inks', async () => {
  const png = await renderDocument(fonts, []);

  expect(
    [180, 540, 900, 1260].flatMap(x => listColors(png, { x, y: 10 })),
  ).toEqual(['0,163,224', '228,0,124', '255,212,0', '27,31,36']);
});

test('the page height follows the content and skips absent blocks', async () => {
  const blocks = [createRedBlock(100), false, '', createRedBlock(48)];

  expect(await renderDocument(fonts, blocks)).toMatchObject({
    widthPx: 1440,
    heightPx: 800,
  });
});

test('a very long page is scaled down to 8192 px', async () => {
  expect(await renderDocument(fonts, [createRedBlock(8146)])).toMatchObject({
    widthPx: 360,
    heightPx: 8192,
  });
});

test('text is drawn in the colour of its style', async () => {
  const png = await renderDocument(fonts, [
    createTextBlock('Quote', { variant: 'title', color: 'primary' }),
  ]);

  expect(listColors(png, { x: 80, y: 104, width: 200, height: 100 })).toContain(
    '24,61,114',
  );
});

test.each([
  ['text', createTextBlock('W'.repeat(40))],
  ['row value', createRowBlock({ label: 'Paper', value: 'W'.repeat(40) })],
  ['row label', createRowBlock({ label: 'W'.repeat(40), value: '€5.00' })],
])('a long %s without spaces wraps inside the margins', async (_, block) => {
  const png = await renderDocument(fonts, [block]);

  expect(png.heightPx).toBe(328);
  expect(listColors(png, { x: 1364, y: 30, width: 76, height: 290 })).toEqual([
    WHITE,
  ]);
});

test('columns are as tall as the taller one', async () => {
  const png = await renderDocument(fonts, [
    createColumnsBlock({
      left: createRedBlock(10),
      right: createRedBlock(54),
      rightWidth: 80,
    }),
  ]);

  expect(png.heightPx).toBe(400);
});

test('a surface that cannot be allocated is an error that names its size', async () => {
  jest.spyOn(Skia.Surface, 'Make').mockReturnValueOnce(null);

  await expect(renderDocument(fonts, [])).rejects.toThrow('1440 x 184 px');
});

test('the surface is disposed of when a block throws', async () => {
  const surface = Skia.Surface.Make(1, 1);
  jest.spyOn(surface, 'dispose');
  jest.spyOn(Skia.Surface, 'Make').mockReturnValueOnce(surface);
  const block = createDrawingBlock({
    height: 1,
    draw() {
      throw new Error('draw failed');
    },
  });

  await expect(renderDocument(fonts, [block])).rejects.toThrow('draw failed');
  expect(surface.dispose).toHaveBeenCalledTimes(1);
});

test('a failed font load is tried again for the next document', async () => {
  const fontService = { loadFontFiles: jest.fn(fonts.loadFontFiles) };
  fontService.loadFontFiles.mockRejectedValueOnce(new Error('read failed'));

  await expect(renderDocument(fontService, [])).rejects.toThrow('read failed');
  await expect(renderDocument(fontService, [])).resolves.toMatchObject({
    widthPx: 1440,
  });
});

test('font files are read once for any number of documents', async () => {
  const fontService = { loadFontFiles: jest.fn(fonts.loadFontFiles) };

  await renderDocument(fontService, []);
  await renderDocument(fontService, []);

  expect(fontService.loadFontFiles).toHaveBeenCalledTimes(1);
});
