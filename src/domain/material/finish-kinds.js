export function hasFinishKind(finishes, kind) {
  return finishes.some(finish => finish.kind === kind);
}

/** Returns the kinds in `finishes` that are drawn on an example area, for lack of a mask. */
export function getExampleKinds(finishes) {
  return ['spot-uv', 'foil'].filter(kind => hasFinishKind(finishes, kind));
}
