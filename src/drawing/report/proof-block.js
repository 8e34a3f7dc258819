import {
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
} from '@shopify/react-native-skia';
import { getProofGeometry } from '../../domain/preflight/proof-geometry';
import {
  formatSvgPath,
  getProofGuides,
} from '../../domain/preflight/proof-guides';
import { GUIDE_LABELS } from '../../strings/fit-checker';
import { colors, spacing } from '../../theme';
import { createStrokePaint } from '../create-paint';
import { drawLayout, fillRect } from '../document/blocks';
import { drawSvgPath } from '../draw-svg-path';
import { BLEED_AREA_COLOR, getCasingStyle, GUIDE_STYLES } from './guide-styles';

const MAX_SHEET_HEIGHT = 280;
const LEGEND_ITEM_WIDTH = 68;
const LEGEND_LINE_WIDTH = 16;

function strokePath(canvas, pathData, { color, width, dashes }) {
  const paint = createStrokePaint(color, width);
  if (dashes) {
    const dashEffect = Skia.PathEffect.MakeDash(dashes);
    paint.setPathEffect(dashEffect);
    dashEffect.dispose();
  }
  drawSvgPath(canvas, pathData, paint);
}

/** Draws the paper, the design and the tint of the bleed area, in millimetres. */
function drawSheet(canvas, image, { bleedRect, trimRect, imageRect }) {
  canvas.clipRect(bleedRect, ClipOp.Intersect, true);
  fillRect(canvas, bleedRect, colors.surface);
  canvas.drawImageRectOptions(
    image,
    { x: 0, y: 0, width: image.width(), height: image.height() },
    imageRect,
    FilterMode.Linear,
    MipmapMode.Linear,
  );
  canvas.clipRect(trimRect, ClipOp.Difference, true);
  fillRect(canvas, bleedRect, BLEED_AREA_COLOR);
}

function layOutSheet({ fit, image, guides }, maxWidth) {
  const geometry = getProofGeometry(fit);
  const { width, height } = geometry.bleedRect;
  const scale = Math.min(maxWidth / width, MAX_SHEET_HEIGHT / height);
  return {
    width: width * scale,
    height: height * scale,
    draw(canvas) {
      canvas.save();
      canvas.scale(scale, scale);
      drawSheet(canvas, image, geometry);
      canvas.restore();
      for (const { name, polylines } of guides) {
        const pathData = formatSvgPath(polylines, { scale, x: 0, y: 0 });
        strokePath(canvas, pathData, getCasingStyle(GUIDE_STYLES[name]));
        strokePath(canvas, pathData, GUIDE_STYLES[name]);
      }
    },
  };
}

function layOutLegend(guides, createParagraph) {
  const labels = guides.map(({ name }) =>
    createParagraph(
      GUIDE_LABELS[name],
      { color: 'onBackdrop' },
      LEGEND_ITEM_WIDTH,
    ),
  );
  const height = labels[0].getHeight();
  return {
    width: guides.length * LEGEND_ITEM_WIDTH - spacing.lg,
    height,
    draw: canvas =>
      guides.forEach(({ name }, index) => {
        const x = index * LEGEND_ITEM_WIDTH;
        const pathData = `M${x} ${height / 2}h${LEGEND_LINE_WIDTH}`;
        strokePath(canvas, pathData, GUIDE_STYLES[name]);
        labels[index].paint(canvas, x + LEGEND_LINE_WIDTH + spacing.xs, 0);
      }),
  };
}

/** The SkImage `image` under the guides of `fit`, with their legend. */
export function createProofBlock({ fit, image, foldStyle }) {
  const { guides } = getProofGuides(fit, foldStyle);
  return ({ width, createParagraph }) => {
    const sheet = layOutSheet({ fit, image, guides }, width - 2 * spacing.lg);
    const legend = layOutLegend(guides, createParagraph);
    const legendY = spacing.lg + Math.ceil(sheet.height) + spacing.sm;
    const height = legendY + legend.height + spacing.sm;
    return {
      height,
      draw(canvas) {
        fillRect(canvas, { x: 0, y: 0, width, height }, colors.backdropLight);
        drawLayout(canvas, sheet, (width - sheet.width) / 2, spacing.lg);
        drawLayout(canvas, legend, (width - legend.width) / 2, legendY);
      },
    };
  };
}
