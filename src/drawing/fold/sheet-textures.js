import { FilterMode, MipmapMode } from '@shopify/react-native-skia';
import {
  getFoldPanels,
  hasHorizontalCreases,
} from '../../domain/folding/fold-panels';
import { getFinishedSize } from '../../domain/folding/piece-sizes';
import { foldStrings, PANEL_LABELS } from '../../strings/fold';
import { createSampleArtwork } from '../artwork/sample-artwork';
import { createTexture, renderTexture } from './paper-texture';
import { drawBlankPage, drawLayoutPage } from './placeholder-pages';

const LONG_SIDE_PX = 1536;
const COVER_ROLES = ['front', 'frontLeft', 'frontRight'];

function getPanelsWithRects(sheetRect, piece, side) {
  return getFoldPanels({ ...piece, side }).map(panel => ({
    ...panel,
    rect: hasHorizontalCreases(piece.trimSize)
      ? { ...sheetRect, y: panel.startMm, height: panel.lengthMm }
      : { ...sheetRect, x: panel.startMm, width: panel.lengthMm },
  }));
}

/** Draws the sample at the finished size, so that it is whole on the closed piece. */
function drawSampleCover(canvas, piece, coverPanels) {
  const size = getFinishedSize(piece);
  const { image } = createSampleArtwork(size);
  for (const { role, rect } of coverPanels) {
    const width = (rect.width / size.widthMm) * image.width();
    const height = (rect.height / size.heightMm) * image.height();
    const origin =
      role === 'frontRight'
        ? { x: image.width() - width, y: image.height() - height }
        : { x: 0, y: 0 };
    canvas.drawImageRectOptions(
      image,
      { ...origin, width, height },
      rect,
      FilterMode.Linear,
      MipmapMode.None,
    );
  }
  image.dispose();
}

function drawSamplePanels(context, piece, side) {
  const panels = getPanelsWithRects(context.rect, piece, side);
  const isCover = panel => COVER_ROLES.includes(panel.role);
  if (side === 'front') {
    drawSampleCover(context.canvas, piece, panels.filter(isCover));
  }
  for (const page of panels.filter(panel => !isCover(panel))) {
    const title =
      page.role === 'inside'
        ? foldStrings.formatPageNumber(page.pageNumber)
        : PANEL_LABELS[page.role];
    drawLayoutPage(context, { ...page, title, isSample: true });
  }
}

function drawBlankBack(context, piece, note) {
  const { rect } = context;
  if (piece.foldStyle === 'flat') {
    drawBlankPage(context, {
      rect,
      title: foldStrings.flatBack,
      details: [note],
    });
    return;
  }
  for (const panel of getPanelsWithRects(rect, piece, 'back')) {
    drawBlankPage(context, {
      rect: panel.rect,
      title: foldStrings.formatPageNumber(panel.pageNumber),
      details: [PANEL_LABELS[panel.role], note],
    });
  }
}

function createSideTexture({ piece, print, fontSet }, side) {
  const isFolded = piece.foldStyle !== 'flat';
  const options = {
    size: piece.trimSize,
    longSidePx: LONG_SIDE_PX,
    fontSet,
    isHorizontal: isFolded && hasHorizontalCreases(piece.trimSize),
  };
  const isSampleSide =
    print.isSample && (side === 'front' || (print.isTwoSided && !print.back));
  if (isSampleSide && isFolded) {
    return renderTexture(options, context =>
      drawSamplePanels(context, piece, side),
    );
  }
  const note = foldStrings.formatBlankNote(print.isTwoSided);
  return print[side]
    ? createTexture(print[side], options)
    : renderTexture(options, context => drawBlankBack(context, piece, note));
}

/** Returns the textures of getSheetSection. `options` are createMaterial's. */
export function createSheetTextures(options) {
  return {
    outside: createSideTexture(options, 'front'),
    inside: createSideTexture(options, 'back'),
  };
}
