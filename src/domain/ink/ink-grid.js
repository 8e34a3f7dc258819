// The ink table has a node at each point of a regular grid over the sRGB cube.
const NODES_PER_AXIS = 9;
const CELLS_PER_AXIS = NODES_PER_AXIS - 1;
const RED_STRIDE = NODES_PER_AXIS ** 2;
const GREEN_STRIDE = NODES_PER_AXIS;
const BLUE_STRIDE = 1;
const DIAGONAL_STRIDE = RED_STRIDE + GREEN_STRIDE + BLUE_STRIDE;

export const NODE_COUNT = NODES_PER_AXIS ** 3;
export const WHITE_NODE_INDEX = NODE_COUNT - 1;

// For each 8-bit channel value, its cell and its position (0 to 1) in that cell.
const GRID_POSITIONS = Array.from(
  { length: 256 },
  (_, value) => (value / 255) * CELLS_PER_AXIS,
);
const CELL_INDEXES = GRID_POSITIONS.map(position =>
  Math.min(Math.floor(position), CELLS_PER_AXIS - 1),
);
const CELL_FRACTIONS = GRID_POSITIONS.map(
  (position, value) => position - CELL_INDEXES[value],
);

/**
 * Adds the tetrahedral interpolation weights of one colour, which sum to 1. Its
 * four nodes lead from the cell's darkest corner to its lightest, along the axis
 * with the largest fraction first. A grey therefore uses only grey nodes.
 */
function addColorWeights(nodeWeights, red, green, blue) {
  let maxFraction = CELL_FRACTIONS[red];
  let maxStride = RED_STRIDE;
  let minFraction = CELL_FRACTIONS[green];
  let minStride = GREEN_STRIDE;
  if (minFraction > maxFraction) {
    maxFraction = CELL_FRACTIONS[green];
    maxStride = GREEN_STRIDE;
    minFraction = CELL_FRACTIONS[red];
    minStride = RED_STRIDE;
  }
  let midFraction = CELL_FRACTIONS[blue];
  if (midFraction > maxFraction) {
    midFraction = maxFraction;
    maxFraction = CELL_FRACTIONS[blue];
    maxStride = BLUE_STRIDE;
  } else if (midFraction < minFraction) {
    midFraction = minFraction;
    minFraction = CELL_FRACTIONS[blue];
    minStride = BLUE_STRIDE;
  }

  const darkestIndex =
    CELL_INDEXES[red] * RED_STRIDE +
    CELL_INDEXES[green] * GREEN_STRIDE +
    CELL_INDEXES[blue] * BLUE_STRIDE;
  const lightestIndex = darkestIndex + DIAGONAL_STRIDE;
  nodeWeights[darkestIndex] += 1 - maxFraction;
  nodeWeights[darkestIndex + maxStride] += maxFraction - midFraction;
  nodeWeights[lightestIndex - minStride] += midFraction - minFraction;
  nodeWeights[lightestIndex] += minFraction;
}

function blendWithWhite(value, alpha) {
  return Math.round(255 - ((255 - value) * alpha) / 255);
}

/**
 * Returns each node's interpolation weight, summed over the unpremultiplied
 * `rgbaPixels` as they appear on white. The weights add up to the pixel count.
 */
export function sumNodeWeights(rgbaPixels) {
  const nodeWeights = new Float64Array(NODE_COUNT);
  for (let offset = 0; offset < rgbaPixels.length; offset += 4) {
    let red = rgbaPixels[offset];
    let green = rgbaPixels[offset + 1];
    let blue = rgbaPixels[offset + 2];
    const alpha = rgbaPixels[offset + 3];
    if (alpha < 255) {
      red = blendWithWhite(red, alpha);
      green = blendWithWhite(green, alpha);
      blue = blendWithWhite(blue, alpha);
    }
    addColorWeights(nodeWeights, red, green, blue);
  }
  return nodeWeights;
}
