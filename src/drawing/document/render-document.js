import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { colors, inkColors } from '../../theme';
import { renderImage } from '../raster-surface';
import { createStackBlock, drawLayout, fillRect } from './blocks';
import { loadFonts } from './load-fonts';
import { createParagraphFactory } from './paragraph-factory';

// In points. The page is as wide as a phone, so its recipient need not zoom.
const PAGE_WIDTH = 360;
const PAGE_MARGIN = 20;
const INK_STRIP_HEIGHT = 6;
const BLOCK_GAP = 6;
const PIXELS_PER_POINT = 4;
// Phones cannot display a taller image, so a longer page loses resolution instead.
const MAX_HEIGHT_PX = 8192;

// Sharing a document that is already previewed does not draw it again.
const pngsByBlocks = new WeakMap();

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

function drawPage(canvas, content, scale) {
  canvas.clear(Skia.Color(colors.surface));
  canvas.scale(scale, scale);
  drawInkStrip(canvas);
  drawLayout(canvas, content, PAGE_MARGIN, INK_STRIP_HEIGHT + PAGE_MARGIN);
}

function encodePage(content) {
  const pageHeight = INK_STRIP_HEIGHT + content.height + 2 * PAGE_MARGIN;
  const scale = Math.min(PIXELS_PER_POINT, MAX_HEIGHT_PX / pageHeight);
  const widthPx = Math.round(PAGE_WIDTH * scale);
  const heightPx = Math.round(pageHeight * scale);
  const image = renderImage({ widthPx, heightPx }, canvas =>
    drawPage(canvas, content, scale),
  );
  const base64 = image.encodeToBase64(ImageFormat.PNG);
  image.dispose();
  if (!base64) {
    throw new Error(`Cannot encode a ${widthPx} x ${heightPx} px PNG`);
  }
  return { base64, widthPx, heightPx };
}

async function drawDocument(fontService, blocks) {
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

/**
 * Draws `blocks` (see blocks.js) on a page whose height follows its content.
 * Resolves to the PNG as `{ base64, widthPx, heightPx }`.
 */
export async function renderDocument(fontService, blocks) {
  if (!pngsByBlocks.has(blocks)) {
    pngsByBlocks.set(blocks, await drawDocument(fontService, blocks));
  }
  return pngsByBlocks.get(blocks);
}
