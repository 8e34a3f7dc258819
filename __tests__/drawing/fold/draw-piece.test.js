import { Skia } from '@shopify/react-native-skia';
import { createPieceModel } from '../../../src/domain/folding/piece-model';
import { renderSheetImage } from '../../../src/drawing/artwork/render-sheet-image';
import { fillRect } from '../../../src/drawing/document/blocks';
import { loadFonts } from '../../../src/drawing/document/load-fonts';
import { PITCH } from '../../../src/drawing/fold/camera';
import { createMaterial } from '../../../src/drawing/fold/create-material';
import { drawPiece } from '../../../src/drawing/fold/draw-piece';
import { createServices } from '../../../src/services/create-services';
import { countColoredPixels } from '../../../test/colored-pixels';
import { createFakeLibraries } from '../../../test/fakes/libraries';
import { getPixel, readImagePixels } from '../../../test/pixels';

const SIZE = 120;
const CENTER = SIZE / 2;
const LANDSCAPE = { widthMm: 297, heightMm: 210 };
const PORTRAIT = { widthMm: 210, heightMm: 297 };
const PAPER = { weightGsm: 100, coating: 'uncoated', tint: '#FFFFFF' };
const OPEN_OUTSIDE = { progress: 0, insideFraction: 0 };
const OPEN_INSIDE = { progress: 0, insideFraction: 1 };
const CLOSED = { progress: 1, insideFraction: 0 };
const MIN_RUN_LENGTH = 3;

// A page's number is its colour: red counts 4, green 2 and blue 1.
const PAGE_COLORS = {
  1: '#00F',
  2: '#0F0',
  3: '#0FF',
  4: '#F00',
  5: '#F0F',
  6: '#FF0',
};
const THREE_PANELS = { outside: [5, 6, 1], inside: [2, 3, 4] };
const SINGLE_PANEL = { outside: [1], inside: [2], lengthsMm: [297] };
const LAYOUTS = {
  'half-fold': { outside: [4, 1], inside: [2, 3], lengthsMm: [148.5, 148.5] },
  'tri-fold': { ...THREE_PANELS, lengthsMm: [97, 100, 100] },
  'z-fold': { ...THREE_PANELS, lengthsMm: [99, 99, 99] },
  'gate-fold': { ...THREE_PANELS, lengthsMm: [73.25, 150.5, 73.25] },
};

let fontSet;

beforeAll(async () => {
  fontSet = await loadFonts(createServices(createFakeLibraries()).fonts);
});

/** Each panel has its page's colour, with a black marker at its top left. */
function createNumberedArtwork(trimSize, pageNumbers, lengthsMm) {
  const axis = trimSize === LANDSCAPE ? 'x' : 'y';
  const image = renderSheetImage(trimSize, 594, canvas => {
    const origin = { x: 0, y: 0 };
    pageNumbers.forEach((pageNumber, index) => {
      const marker = {
        x: origin.x + 15,
        y: origin.y + 15,
        width: 20,
        height: 20,
      };
      fillRect(
        canvas,
        { ...origin, width: 297, height: 297 },
        PAGE_COLORS[pageNumber],
      );
      fillRect(canvas, marker, 'black');
      origin[axis] += lengthsMm[index];
    });
  });
  return { image, crop: { x: 0, y: 0, width: 1, height: 1 } };
}

function renderPiece({ print, ...pieceOverrides }, pose) {
  const piece = {
    trimSize: LANDSCAPE,
    pageCount: 32,
    paper: PAPER,
    ...pieceOverrides,
  };
  const { outside, inside, lengthsMm } =
    LAYOUTS[piece.foldStyle] ?? SINGLE_PANEL;
  const front = createNumberedArtwork(piece.trimSize, outside, lengthsMm);
  const back = createNumberedArtwork(
    piece.trimSize,
    inside,
    [...lengthsMm].reverse(),
  );
  const surface = Skia.Surface.Make(SIZE, SIZE);
  surface.getCanvas().clear(Skia.Color('transparent'));
  drawPiece(surface.getCanvas(), {
    model: createPieceModel(piece),
    material: createMaterial({
      piece,
      print: { front, back, ...print },
      fontSet,
    }),
    pose: { yaw: 0, pitch: PITCH.rest, ...pose },
    viewport: { x: 0, y: 0, width: SIZE, height: SIZE },
  });
  const pixels = readImagePixels(surface.makeImageSnapshot());
  surface.dispose();
  return pixels;
}

/** Returns the page at a pixel, 0 on a marker, and null on anything else. */
function readPageNumber(pixels, x, y) {
  const [red, green, blue, alpha] = getPixel(pixels, x, y);
  const channels = [red, green, blue];
  const isInk = alpha === 255 && Math.min(...channels) < 20;
  return isInk && channels.every(value => value < 20 || value > 100)
    ? 4 * (red > 100) + 2 * (green > 100) + (blue > 100)
    : null;
}

/** Lists the pages along the middle row, or down the middle column for axis 'y'. */
function listPages(pixels, axis = 'x') {
  const digits = Array.from({ length: SIZE }, (_, position) => {
    const { x, y } = { x: CENTER, y: CENTER, [axis]: position };
    return readPageNumber(pixels, x, y) || '';
  }).join('');
  return (digits.match(/(\d)\1*/g) ?? [])
    .filter(run => run.length >= MIN_RUN_LENGTH)
    .map(run => Number(run[0]));
}

function findPoints(pixels, pageNumber) {
  return Array.from({ length: SIZE * SIZE }, (_, index) => ({
    x: index % SIZE,
    y: Math.floor(index / SIZE),
  })).filter(({ x, y }) => readPageNumber(pixels, x, y) === pageNumber);
}

function listMarkerQuadrants(pixels) {
  const quadrants = findPoints(pixels, 0).map(
    ({ x, y }) =>
      `${y < CENTER ? 'top' : 'bottom'} ${x < CENTER ? 'left' : 'right'}`,
  );
  return [...new Set(quadrants)];
}

describe.each([
  ['landscape', LANDSCAPE, 'x'],
  ['portrait', PORTRAIT, 'y'],
])('a %s sheet', (_, trimSize, axis) => {
  const listVisiblePages = (foldStyle, pose) =>
    listPages(renderPiece({ foldStyle, trimSize }, pose), axis);

  describe.each([
    ['half-fold', { outside: [4, 1], inside: [2, 3], front: [1], back: [4] }],
    ['tri-fold', { ...THREE_PANELS, front: [1], back: [6] }],
    ['z-fold', { ...THREE_PANELS, front: [1], back: [4] }],
    ['gate-fold', { ...THREE_PANELS, front: [1, 5], back: [6] }],
  ])('as a %s', (foldStyle, { outside, inside, front, back }) => {
    it(`shows pages ${outside} on the open outside`, () => {
      expect(listVisiblePages(foldStyle, OPEN_OUTSIDE)).toEqual(outside);
    });

    it(`shows pages ${inside} on the open inside`, () => {
      expect(listVisiblePages(foldStyle, OPEN_INSIDE)).toEqual(inside);
    });

    it.each([0, 1])(
      'closes to the front cover at insideFraction %d',
      insideFraction => {
        expect(
          listVisiblePages(foldStyle, { progress: 1, insideFraction }),
        ).toEqual(front);
      },
    );

    it('has the back cover behind when closed', () => {
      expect(listVisiblePages(foldStyle, { ...CLOSED, yaw: Math.PI })).toEqual(
        back,
      );
    });
  });

  it.each([
    'flat',
    'half-fold',
    'tri-fold',
    'z-fold',
    'saddle-stitch',
    'perfect-bound',
  ])('as a closed %s reads the right way round', foldStyle => {
    expect(
      listMarkerQuadrants(renderPiece({ foldStyle, trimSize }, CLOSED)),
    ).toEqual(['top left']);
  });

  it('tucks the tri-fold flap in before the cover closes over it', () => {
    expect(
      listVisiblePages('tri-fold', { progress: 0.85, insideFraction: 1 }),
    ).toEqual([1, 5]);
  });
});

describe('the print', () => {
  it('shows only the crop of the design', () => {
    const { image } = createNumberedArtwork(LANDSCAPE, [2, 4, 6], [99, 99, 99]);
    const front = { image, crop: { x: 0.4, y: 0, width: 0.6, height: 1 } };

    const pixels = renderPiece(
      { foldStyle: 'flat', print: { front } },
      OPEN_OUTSIDE,
    );

    expect(listPages(pixels)).toEqual([4, 6]);
  });

  it('is multiplied into the tint: cyan on yellow paper is green', () => {
    const front = createNumberedArtwork(LANDSCAPE, [3], [297]);
    const paper = { ...PAPER, tint: '#FFFF00' };

    const pixels = renderPiece(
      { foldStyle: 'flat', paper, print: { front } },
      OPEN_OUTSIDE,
    );

    expect(listPages(pixels)).toEqual([2]);
  });

  it('leaves an inside without a design as bare paper', () => {
    const paper = { ...PAPER, tint: '#FFFF00' };

    const pixels = renderPiece(
      { foldStyle: 'tri-fold', paper, print: { back: null } },
      OPEN_INSIDE,
    );

    expect(listPages(pixels)).toEqual([6]);
  });
});

describe('a book', () => {
  const booklet = { foldStyle: 'saddle-stitch', trimSize: PORTRAIT };
  const paperback = { foldStyle: 'perfect-bound', trimSize: PORTRAIT };

  it('has the back design left of the front on its open cover', () => {
    expect(listPages(renderPiece(booklet, OPEN_OUTSIDE))).toEqual([2, 1]);
  });

  it('shows staples on the fold only when it is stitched', () => {
    const cover = createNumberedArtwork(PORTRAIT, [1], [297]);
    const countMetalPixels = piece => {
      const pixels = renderPiece(
        { ...piece, print: { back: cover } },
        OPEN_OUTSIDE,
      );
      const offsets = Array.from({ length: 60 }, (_, index) => index - 30);
      return offsets
        .flatMap(y =>
          offsets.map(x => getPixel(pixels, CENTER + x, CENTER + y)),
        )
        .filter(([red, , blue]) => red > 30 && blue - red < 40).length;
    };

    expect(countMetalPixels(booklet)).toBeGreaterThan(10);
    expect(countMetalPixels(paperback)).toBe(0);
  });

  it('has a spine that grows with the page count', () => {
    const spineView = { ...CLOSED, yaw: -1.1 };
    const getSpineArea = pageCount =>
      findPoints(renderPiece({ ...paperback, pageCount }, spineView), 1).length;

    expect(getSpineArea(800) / getSpineArea(400)).toBeCloseTo(2, 0);
  });
});

describe('black only', () => {
  const print = {
    isBlackOnly: true,
    isSample: true,
    isTwoSided: true,
    back: null,
  };

  it.each([
    ['tri-fold', OPEN_OUTSIDE],
    ['tri-fold', OPEN_INSIDE],
    ['perfect-bound', OPEN_OUTSIDE],
    ['perfect-bound', OPEN_INSIDE],
  ])('leaves no colour on the sample %s at %j', (foldStyle, pose) => {
    const pixels = renderPiece({ foldStyle, pageCount: 400, print }, pose);

    expect(countColoredPixels(pixels)).toBe(0);
  });

  it('keeps the tint: cyan on yellow paper is a darker yellow', () => {
    const front = createNumberedArtwork(LANDSCAPE, [3], [297]);
    const paper = { ...PAPER, tint: '#FFFF00' };

    const pixels = renderPiece(
      { foldStyle: 'flat', paper, print: { front, isBlackOnly: true } },
      OPEN_OUTSIDE,
    );

    expect(listPages(pixels)).toEqual([6]);
  });
});
