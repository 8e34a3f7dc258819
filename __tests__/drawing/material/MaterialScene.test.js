import { Skia } from '@shopify/react-native-skia';
import { makeMutable } from 'react-native-reanimated';
import { getSheetLayout } from '../../../src/domain/material/sheet-layout';
import { COATINGS, TEXTURES } from '../../../src/domain/price-list/price-list';
import { MaterialScene } from '../../../src/drawing/material/MaterialScene';
import { countColoredPixels } from '../../../test/colored-pixels';
import { createImageBytes, decodeImageBytes } from '../../../test/images';
import {
  countChangedPixels,
  getPixel,
  renderPixels,
} from '../../../test/pixels';

// The sheet covers about 11,000 pixels around (80, 60).
const VIEW_SIZE = { width: 160, height: 150 };
const LAYOUT = getSheetLayout({ widthMm: 60, heightMm: 60 }, VIEW_SIZE);
const PAPER = {
  weightGsm: 170,
  coating: 'silk',
  texture: 'smooth',
  tint: '#FFFFFF',
};
const POSE = { tiltX: 0, tiltY: 0, flip: 0, zoom: 0, sweep: 0, focus: [0, 0] };
const FULL_CROP = { x: 0, y: 0, width: 1, height: 1 };

function createArtwork(color, { crop = FULL_CROP, draw } = {}) {
  const bytes = createImageBytes({ widthPx: 40, heightPx: 40, color, draw });
  return { image: decodeImageBytes(bytes), crop };
}

/** Red on the left half and blue on the right. */
function createSplitArtwork(crop) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color('blue'));
  const draw = canvas => canvas.drawRect(Skia.XYWHRect(20, 0, 20, 40), paint);
  return createArtwork('red', { crop, draw });
}

function renderSheet({
  paper,
  pose,
  isBlackOnly,
  kinds = [],
  front = createArtwork('#203050'),
  back = null,
} = {}) {
  return renderPixels(
    <MaterialScene
      layout={LAYOUT}
      paper={{ ...PAPER, ...paper }}
      finishes={kinds.map(kind => ({ kind }))}
      isBlackOnly={isBlackOnly}
      artwork={{ front, back }}
      pose={makeMutable({ ...POSE, ...pose })}
      pixelRatio={2}
    />,
    VIEW_SIZE,
  );
}

async function countDifferences(firstOptions, secondOptions) {
  return countChangedPixels(
    await renderSheet(firstOptions),
    await renderSheet(secondOptions),
  );
}

function getDominantChannel(pixels, x, y) {
  const channels = getPixel(pixels, x, y).slice(0, 3);
  return ['red', 'green', 'blue'][channels.indexOf(Math.max(...channels))];
}

const getLeftAndRightColors = pixels =>
  [50, 110].map(x => getDominantChannel(pixels, x, 60));

const countOpaquePixels = ({ data }) =>
  data.filter((value, index) => index % 4 === 3 && value === 255).length;

const getPairs = values =>
  values.flatMap((first, index) =>
    values.slice(index + 1).map(second => [first, second]),
  );

describe('paper', () => {
  test.each(getPairs(TEXTURES))('%s differs from %s', async (...textures) => {
    const [first, second] = textures.map(texture => ({
      paper: { texture },
      front: null,
    }));

    expect(await countDifferences(first, second)).toBeGreaterThan(400);
  });

  test.each(getPairs(COATINGS))('%s differs from %s', async (...coatings) => {
    const [first, second] = coatings.map(coating => ({ paper: { coating } }));

    expect(await countDifferences(first, second)).toBeGreaterThan(3000);
  });

  test('heavier board shows a thicker edge', async () => {
    const thin = await renderSheet({ paper: { weightGsm: 600 } });
    const thick = await renderSheet({ paper: { weightGsm: 1400 } });

    expect(countOpaquePixels(thick) - countOpaquePixels(thin)).toBeGreaterThan(
      30,
    );
  });

  test('the sheet casts a shadow below it', async () => {
    const pixels = await renderSheet();

    expect(getPixel(pixels, 80, 116)[3]).toBeGreaterThan(40);
    expect(getPixel(pixels, 80, 145)[3]).toBe(0);
  });
});

describe('artwork', () => {
  test.each(['white', 'transparent'])('%s is bare paper', async color => {
    const paper = { tint: '#CFAF83' };

    expect(
      await countDifferences(
        { paper, front: createArtwork(color) },
        { paper, front: null },
      ),
    ).toBe(0);
  });

  test('ink is multiplied into the tint', async () => {
    const pixels = await renderSheet({
      paper: { tint: '#FFFF00', coating: 'matte' },
      front: createArtwork('cyan'),
    });

    const [red, green, blue] = getPixel(pixels, 80, 60);
    expect(green - Math.max(red, blue)).toBeGreaterThan(150);
  });

  test('only the crop is printed', async () => {
    const front = createSplitArtwork({ x: 0.6, y: 0, width: 0.4, height: 1 });

    const pixels = await renderSheet({ front });

    expect(getLeftAndRightColors(pixels)).toEqual(['blue', 'blue']);
  });

  test.each([
    ['front', 0],
    ['back', 1],
  ])('the %s reads left to right at flip %d', async (side, flip) => {
    const pixels = await renderSheet({
      [side]: createSplitArtwork(),
      pose: { flip },
    });

    expect(getLeftAndRightColors(pixels)).toEqual(['red', 'blue']);
  });

  test('the close-up fills the view with its focus', async () => {
    const pixels = await renderSheet({
      front: createSplitArtwork(),
      pose: { zoom: 1, focus: [-0.25, 0] },
    });

    expect(getLeftAndRightColors(pixels)).toEqual(['red', 'red']);
  });
});

describe('finishes', () => {
  test.each([
    ['laminate-matte', 3000],
    ['laminate-gloss', 3000],
    ['spot-uv', 1000],
    ['foil', 200],
  ])('%s changes over %d pixels', async (kind, minCount) => {
    expect(await countDifferences({}, { kinds: [kind] })).toBeGreaterThan(
      minCount,
    );
  });

  test('round corners cut the outline', async () => {
    const square = await renderSheet();
    const round = await renderSheet({ kinds: ['round-corners'] });

    expect(
      countOpaquePixels(square) - countOpaquePixels(round),
    ).toBeGreaterThan(25);
  });

  test('a finish of kind "other" is not drawn', async () => {
    expect(await countDifferences({}, { kinds: ['other'] })).toBe(0);
  });

  test('the example areas are not on the back', async () => {
    const pose = { flip: 1 };

    expect(
      await countDifferences({ pose }, { pose, kinds: ['spot-uv', 'foil'] }),
    ).toBe(0);
  });

  test('a tilt moves the reflection off the centre', async () => {
    const kinds = ['laminate-gloss'];
    const [restRed] = getPixel(await renderSheet({ kinds }), 80, 60);

    const tilted = await renderSheet({ kinds, pose: { tiltX: 1 } });

    expect(restRed - getPixel(tilted, 80, 60)[0]).toBeGreaterThan(40);
  });
});

describe('black only', () => {
  test.each([
    ['front', 0],
    ['back', 1],
  ])('prints red on the %s as a dark grey', async (side, flip) => {
    const red = {
      [side]: createArtwork('red'),
      pose: { flip },
      isBlackOnly: true,
    };
    const gray = { [side]: createArtwork('#4D4D4D'), pose: { flip } };

    expect(await countDifferences(red, gray)).toBe(0);
  });

  test('keeps the tint of the paper', async () => {
    const kraft = { paper: { tint: '#CFAF83' }, front: createArtwork('white') };

    expect(await countDifferences(kraft, { ...kraft, isBlackOnly: true })).toBe(
      0,
    );
  });

  test('keeps the gold of the foil', async () => {
    const pixels = await renderSheet({ kinds: ['foil'], isBlackOnly: true });

    expect(countColoredPixels(pixels)).toBeGreaterThan(200);
  });
});
