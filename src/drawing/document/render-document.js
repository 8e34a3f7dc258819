import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { colors, inkColors } from '../../theme';
import { createStackBlock, drawLayout, fillRect } from './blocks';
import { loadFonts } from './load-fonts';
import { createParagraphFactory } from './paragraph-factory';

// In points. The page is as wide as a phone, so its recipient need not zoom.
const PAGE_WIDTH = 360;
const PAGE_MARGIN = 20;
const INK_STRIP_HEIGHT = 6;
const BLOCK_GAP = 6;
const PIXELS_PER_POINT = 4;

function drawInkStrip(canvas) {
  const inks = Object.values(inkColors);
  const width = PAGE_WIDTH / inks.length;
  inks.forEach((color, index) =>
    fillRect(
      canvas,
      { x: index * width, y: 0, width, height: INK_STRIP_HEIGHT },
      color,
    ),
  );
}

function drawPage(canvas, content) {
  canvas.clear(Skia.Color(colors.surface));
  canvas.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  drawInkStrip(canvas);
  drawLayout(canvas, content, PAGE_MARGIN, INK_STRIP_HEIGHT + PAGE_MARGIN);
}

function encodePage(content) {
  const widthPx = PAGE_WIDTH * PIXELS_PER_POINT;
  const heightPx =
    (INK_STRIP_HEIGHT + content.height + 2 * PAGE_MARGIN) * PIXELS_PER_POINT;
  const surface = Skia.Surface.Make(widthPx, heightPx);
  if (!surface) {
    throw new Error(`Cannot allocate a ${widthPx} x ${heightPx} px surface`);
  }
  let image;
  try {
    drawPage(surface.getCanvas(), content);
    image = surface.makeImageSnapshot();
    return { base64: image.encodeToBase64(ImageFormat.PNG), widthPx, heightPx };
  } finally {
    image?.dispose();
    surface.dispose();
  }
}

/**
 * Draws `blocks` (see blocks.js) on a page whose height follows its content.
 * Resolves to the PNG as `{ base64, widthPx, heightPx }`.
 */
export async function renderDocument(fontService, blocks) {
  const { createParagraph, disposeParagraphs } = createParagraphFactory(
    await loadFonts(fontService),
  );
  const layOutContent = createStackBlock(blocks, BLOCK_GAP);
  try {
    return encodePage(
      layOutContent({ width: PAGE_WIDTH - 2 * PAGE_MARGIN, createParagraph }),
    );
  } finally {
    disposeParagraphs();
  }
}
