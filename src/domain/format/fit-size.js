/** Scales `{ widthMm, heightMm }` to `{ width, height }` with `longSide` as the larger. */
export function scaleToLongSide({ widthMm, heightMm }, longSide) {
  const scale = longSide / Math.max(widthMm, heightMm);
  return { width: widthMm * scale, height: heightMm * scale };
}
