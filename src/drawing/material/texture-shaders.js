// SkSL for the paper textures. Each defines sampleTexture(point, pixelSize), with
// both arguments in sheet space.

export const NOISE_SOURCE = `
// slope is the gradient of the height field. shade multiplies the paper's colour.
struct PaperSample { float2 slope; float height; float3 shade; };

// Uses no sine, whose precision at large arguments differs between phone GPUs.
float2 hashCell(float2 cell) {
  float2 seed = fract(cell * float2(0.31831, 0.36788) + cell.yx * float2(0.07071, 0.05772) + 0.137);
  seed += dot(seed, seed.yx + 23.17);
  return fract(float2(seed.x * seed.y, seed.x * (seed.x + seed.y)) * 1.618);
}

// Gradient noise: the derivatives in xy and the value, about -0.6 to 0.6, in z.
float3 sampleNoise(float2 point) {
  float2 cell = floor(point);
  float2 offset = point - cell;
  float2 blend = offset * offset * (3.0 - 2.0 * offset);
  float2 g00 = hashCell(cell) * 2.0 - 1.0;
  float2 g10 = hashCell(cell + float2(1, 0)) * 2.0 - 1.0;
  float2 g01 = hashCell(cell + float2(0, 1)) * 2.0 - 1.0;
  float2 g11 = hashCell(cell + 1.0) * 2.0 - 1.0;
  float3 c00 = float3(g00, dot(g00, offset));
  float3 c10 = float3(g10, dot(g10, offset - float2(1, 0)));
  float3 c01 = float3(g01, dot(g01, offset - float2(0, 1)));
  float3 c11 = float3(g11, dot(g11, offset - 1.0));
  float3 top = mix(c00, c10, blend.x);
  float3 bottom = mix(c01, c11, blend.x);
  float2 rise = float2(mix(c10.z - c00.z, c11.z - c01.z, blend.y), bottom.z - top.z);
  return mix(top, bottom, blend.y) + float3(6.0 * offset * (1.0 - offset) * rise, 0);
}

// Fades detail that is too fine for the pixels, which would otherwise shimmer.
float getVisibility(float frequency, float pixelSize) {
  return 1.0 - smoothstep(0.45, 1.2, frequency * pixelSize);
}

// The fine grain that every paper has under its texture.
float3 sampleTooth(float2 point, float pixelSize) {
  return 0.6 * getVisibility(0.9, pixelSize) * sampleNoise(point * 0.9)
    + 1.3 * getVisibility(2.5, pixelSize) * sampleNoise(point * 2.5 + 11.3);
}
`;

const SMOOTH_SOURCE = `
PaperSample sampleTexture(float2 point, float pixelSize) {
  return PaperSample(float2(0), 0.0, float3(1));
}
`;

const FELT_SOURCE = `
PaperSample sampleTexture(float2 point, float pixelSize) {
  float2 warped = point + 0.6 * sampleNoise(point * 0.17).xy;
  float3 dimples = sampleNoise(warped * float2(0.32, 0.42))
    + 0.5 * getVisibility(0.8, pixelSize) * sampleNoise(warped * 0.8 + 7.7);
  return PaperSample(0.19 * dimples.xy, dimples.z, float3(1.0 + 0.02 * dimples.z));
}
`;

const LINEN_SOURCE = `
const float THREAD_FREQUENCY = 0.66;

// Threads of uneven weight that run along y: the slope across them, and the height.
float2 sampleThreads(float2 point, float pixelSize) {
  float3 slubs = sampleNoise(point * float2(THREAD_FREQUENCY, 0.06));
  float3 crossings = sampleNoise(point * float2(THREAD_FREQUENCY, 0.3) + 31.0);
  float phase = 6.2832 * THREAD_FREQUENCY * point.x + 2.0 * slubs.z;
  float weight = (0.7 + 1.3 * crossings.z) * getVisibility(2.4 * THREAD_FREQUENCY, pixelSize);
  return weight * float2(cos(phase), 0.4 * sin(phase))
    + 0.9 * getVisibility(THREAD_FREQUENCY, pixelSize) * slubs.xz;
}

PaperSample sampleTexture(float2 point, float pixelSize) {
  float2 warp = sampleThreads(point, pixelSize);
  float2 weft = sampleThreads(point.yx + 53.0, pixelSize);
  float height = warp.y + weft.y;
  return PaperSample(0.2 * float2(warp.x, weft.x), height, float3(1.0 + 0.035 * height));
}
`;

const RECYCLED_SOURCE = `
// Coverage of one bent fibre in each grid cell, in the given share of the cells.
// maxSize is its half length and half width as fractions of the cell.
float sampleFibers(float2 point, float cellSize, float share, float2 maxSize, float pixelSize) {
  float2 cell = floor(point / cellSize);
  float2 chance = hashCell(cell + 71.0);
  float2 size = maxSize * (0.35 + 0.65 * chance.y * chance.y);
  float2 center = 0.5 + (hashCell(cell) - 0.5) * (0.9 - 2.0 * (size.x + size.y));
  float2 axis = normalize(hashCell(cell + 19.0) - 0.499);
  float2 local = float2x2(axis.x, -axis.y, axis.y, axis.x) * (point / cellSize - cell - center);
  local.y += (chance.y - 0.6) * 3.0 * local.x * local.x;
  float gap = length(float2(max(abs(local.x) - size.x, 0.0), local.y)) * cellSize;
  float radius = size.y * cellSize * (1.0 - 0.5 * saturate(local.x / size.x));
  float coverage = saturate((radius - gap) / (pixelSize + 0.1) + 0.5);
  return step(chance.x, share) * coverage * min(1.0, 3.0 * radius / pixelSize)
    * (1.0 - 0.6 * chance.x / share);
}

PaperSample sampleTexture(float2 point, float pixelSize) {
  float3 pulp = sampleNoise(point * float2(0.3, 0.55));
  float3 shade = float3(0.985 + 0.03 * pulp.z + 0.02 * sampleNoise(point * 0.07).z);
  shade += 0.1 * sampleFibers(point + 90.0, 4.3, 0.7, float2(0.36, 0.03), pixelSize);
  float darkness = 0.5 * sampleFibers(point + 40.0, 9.0, 0.55, float2(0.34, 0.02), pixelSize)
    + 0.6 * sampleFibers(point + 17.0, 3.7, 0.35, float2(0.05, 0.07), pixelSize)
    + sampleFibers(point, 13.0, 0.55, float2(0.06, 0.05), pixelSize);
  shade *= mix(float3(1), float3(0.36, 0.28, 0.2), saturate(darkness));
  return PaperSample(0.04 * pulp.xy, 0.6 * pulp.z, shade);
}
`;

export const SOURCES_BY_TEXTURE = {
  smooth: SMOOTH_SOURCE,
  felt: FELT_SOURCE,
  linen: LINEN_SOURCE,
  recycled: RECYCLED_SOURCE,
};
