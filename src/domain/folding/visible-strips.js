// Strips whose projections overlap by less than this only share an end point.
const MIN_OVERLAP = 1e-9;

function getNormal(start, end) {
  'worklet';
  const length = Math.hypot(end.x - start.x, end.z - start.z);
  return { x: (start.z - end.z) / length, z: (end.x - start.x) / length };
}

function getFrontFacingStrips(surface, eyeZ) {
  'worklet';
  const { textureName, sheetIndex, points, offsets } = surface;
  const strips = [];
  for (let index = 0; index < points.length - 1; index++) {
    const start = points[index];
    const end = points[index + 1];
    const left = start.x / (eyeZ - start.z);
    const right = end.x / (eyeZ - end.z);
    if (right - left > MIN_OVERLAP) {
      strips.push({
        textureName,
        sheetIndex,
        start,
        end,
        left,
        right,
        startOffset: offsets[index],
        endOffset: offsets[index + 1],
        startNormal: getNormal(points[index - 1] ?? start, end),
        endNormal: getNormal(start, points[index + 2] ?? end),
      });
    }
  }
  return strips;
}

/** Inverse depth is linear in the projected coordinate `position`. */
function getInverseDepth({ start, end, left, right }, position, eyeZ) {
  'worklet';
  const fraction = (position - left) / (right - left);
  return (1 - fraction) / (eyeZ - start.z) + fraction / (eyeZ - end.z);
}

/** Positive if `first` hides part of `second`, negative for the reverse, else 0. */
function compareDepth(first, second, eyeZ) {
  'worklet';
  const left = Math.max(first.left, second.left);
  const right = Math.min(first.right, second.right);
  const middle = (left + right) / 2;
  return right - left > MIN_OVERLAP
    ? getInverseDepth(first, middle, eyeZ) -
        getInverseDepth(second, middle, eyeZ)
    : 0;
}

/**
 * Splits `surfaces` into the flat strips that face an eye at `{ x: 0, z: eyeZ }`,
 * ordered back to front. The sort is topological, because sorting by distance
 * misorders panels that lie almost on top of each other.
 */
export function getVisibleStrips(surfaces, eyeZ) {
  'worklet';
  const nodes = surfaces
    .flatMap(surface => getFrontFacingStrips(surface, eyeZ))
    .map(strip => ({ strip, nearerNodes: [], fartherCount: 0 }));
  nodes.forEach((node, index) => {
    for (let otherIndex = 0; otherIndex < index; otherIndex++) {
      const other = nodes[otherIndex];
      const order = compareDepth(node.strip, other.strip, eyeZ);
      if (order !== 0) {
        const [nearer, farther] = order > 0 ? [node, other] : [other, node];
        farther.nearerNodes.push(nearer);
        nearer.fartherCount++;
      }
    }
  });
  const strips = [];
  while (nodes.length > 0) {
    const farthest = nodes.reduce((best, node) =>
      node.fartherCount < best.fartherCount ? node : best,
    );
    nodes.splice(nodes.indexOf(farthest), 1);
    farthest.nearerNodes.forEach(node => node.fartherCount--);
    strips.push(farthest.strip);
  }
  return strips;
}
