// A document is a list of blocks. A block is a layout function,
// `({ width, createParagraph }) => ({ height, draw(canvas) })`, that draws from its
// own top-left corner, in points. A text style is `{ variant, color, isBold, align }`,
// where `variant` and `color` are keys of the theme's `typography` and `colors`.
import { colors, spacing } from '../../theme';
import { createPaint } from '../create-paint';

// The share of a row's width that its label keeps when the value is long.
const MIN_LABEL_WIDTH_RATIO = 0.4;
const RULE_THICKNESS = 1;

/** Fills `rect`, an `{ x, y, width, height }`, with the CSS `color`. */
export function fillRect(canvas, rect, color) {
  const paint = createPaint(color);
  canvas.drawRect(rect, paint);
  paint.dispose();
}

/** Draws a laid-out block with its top-left corner at `x`, `y`. */
export function drawLayout(canvas, layout, x, y) {
  canvas.save();
  canvas.translate(x, y);
  layout.draw(canvas);
  canvas.restore();
}

export function createTextBlock(text, style = {}) {
  return ({ width, createParagraph }) => {
    const paragraph = createParagraph(text, style, width);
    return {
      height: paragraph.getHeight(),
      draw: canvas => paragraph.paint(canvas, 0, 0),
    };
  };
}

function getUnwrappedWidth(paragraph) {
  return Math.ceil(paragraph.getMaxIntrinsicWidth());
}

function getFirstBaseline(paragraph) {
  return paragraph.getLineMetrics()[0]?.baseline ?? 0;
}

/** A label on the left and a value on the right, on one baseline. Either can wrap. */
export function createRowBlock({
  label,
  value,
  labelStyle = { color: 'textSecondary' },
  valueStyle,
}) {
  return ({ width, createParagraph }) => {
    const textWidth = width - spacing.md;
    const left = createParagraph(label, labelStyle, textWidth);
    const right = createParagraph(
      value,
      { ...valueStyle, align: 'right' },
      textWidth,
    );
    const labelWidth = Math.min(
      getUnwrappedWidth(left),
      Math.max(
        textWidth - getUnwrappedWidth(right),
        Math.round(textWidth * MIN_LABEL_WIDTH_RATIO),
      ),
    );
    left.layout(labelWidth);
    right.layout(textWidth - labelWidth);

    const baselineOffset = getFirstBaseline(right) - getFirstBaseline(left);
    const labelY = Math.max(0, baselineOffset);
    const valueY = Math.max(0, -baselineOffset);
    return {
      height: Math.max(labelY + left.getHeight(), valueY + right.getHeight()),
      draw(canvas) {
        left.paint(canvas, 0, labelY);
        right.paint(canvas, labelWidth + spacing.md, valueY);
      },
    };
  };
}

/** A block of fixed `height` that `draw(canvas, { width, height })` paints. */
export function createDrawingBlock({ height, draw }) {
  return ({ width }) => ({
    height,
    draw: canvas => draw(canvas, { width, height }),
  });
}

export function createRuleBlock() {
  return createDrawingBlock({
    height: 2 * spacing.xs + RULE_THICKNESS,
    draw: (canvas, { width }) =>
      fillRect(
        canvas,
        { x: 0, y: spacing.xs, width, height: RULE_THICKNESS },
        colors.divider,
      ),
  });
}

/** Stacks `blocks` from top to bottom, `gap` apart. Falsy entries are skipped. */
export function createStackBlock(blocks, gap = 0) {
  return context => {
    let nextY = 0;
    const items = blocks.filter(Boolean).map(block => {
      const item = { layout: block(context), y: nextY };
      // Whole points keep the edges of rules on pixel boundaries.
      nextY += Math.ceil(item.layout.height) + gap;
      return item;
    });
    return {
      height: Math.max(0, nextY - gap),
      draw: canvas =>
        items.forEach(({ layout, y }) => drawLayout(canvas, layout, 0, y)),
    };
  };
}

/** Two top-aligned blocks side by side. `left` takes what `rightWidth` leaves. */
export function createColumnsBlock({ left, right, rightWidth }) {
  return context => {
    const rightX = context.width - rightWidth;
    const leftLayout = left({ ...context, width: rightX - spacing.md });
    const rightLayout = right({ ...context, width: rightWidth });
    return {
      height: Math.max(leftLayout.height, rightLayout.height),
      draw(canvas) {
        drawLayout(canvas, leftLayout, 0, 0);
        drawLayout(canvas, rightLayout, rightX, 0);
      },
    };
  };
}
