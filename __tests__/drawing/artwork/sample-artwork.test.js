import { Image } from '@shopify/react-native-skia';
import { createSampleArtwork } from '../../../src/drawing/artwork/sample-artwork';
import { getPixel, renderPixels } from '../../../test/pixels';

const WHITE = [255, 255, 255, 255];
const NAVY = [18, 41, 77, 255];
const CORAL = [239, 86, 56, 255];

function renderSample(width, height) {
  const { image } = createSampleArtwork({ widthMm: width, heightMm: height });
  const size = { width, height };
  return renderPixels(<Image image={image} fit="fill" {...size} />, size);
}

test.each([
  [148, 210, [1083, 1536]],
  [297, 210, [1536, 1086]],
  [5000, 10, [1536, 3]],
])('the image of a %d x %d mm sheet is %j px', (widthMm, heightMm, size) => {
  const { image } = createSampleArtwork({ widthMm, heightMm });

  expect([image.width(), image.height()]).toEqual(size);
});

test('a portrait sheet has its pattern below the title', async () => {
  const pixels = await renderSample(148, 210);

  expect(getPixel(pixels, 3, 3)).toEqual(WHITE);
  expect(getPixel(pixels, 3, 177)).toEqual(NAVY);
});

test('a landscape sheet has its pattern left of the title', async () => {
  const pixels = await renderSample(297, 210);

  expect(getPixel(pixels, 3, 3)).toEqual(CORAL);
  expect(getPixel(pixels, 293, 206)).toEqual(WHITE);
});
