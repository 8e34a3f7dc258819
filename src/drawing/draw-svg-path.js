import { Skia } from '@shopify/react-native-skia';

/** Draws the SVG path data `svgPath`, and disposes of `paint`. */
export function drawSvgPath(canvas, svgPath, paint) {
  const path = Skia.Path.MakeFromSVGString(svgPath);
  canvas.drawPath(path, paint);
  path.dispose();
  paint.dispose();
}
