import { PaintStyle, Skia } from '@shopify/react-native-skia';

/** Returns an SkPaint that fills with the CSS `color`. */
export function createPaint(color) {
  'worklet';
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

export function createStrokePaint(color, width) {
  'worklet';
  const paint = createPaint(color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  return paint;
}
