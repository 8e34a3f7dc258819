export function interpolateLinear(start, end, fraction) {
  'worklet';
  return start + (end - start) * fraction;
}

/** Eases from 0 at `start` to 1 at `end`, and is constant outside them. */
export function getSmoothStep(start, end, value) {
  'worklet';
  const fraction = Math.min(Math.max((value - start) / (end - start), 0), 1);
  return fraction * fraction * (3 - 2 * fraction);
}
