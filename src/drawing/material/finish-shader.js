/** SkSL for the example areas: a foil emblem, and rings of spot UV around it. */
export const FINISH_SOURCE = `
uniform float2 emblemCenter;
uniform float emblemRadius;

const float RINGS_RADIUS = 4.0;
const float3 GOLD_SHADOW = float3(0.2, 0.095, 0.014);
const float3 GOLD = float3(0.82, 0.52, 0.13);
const float3 GOLD_GLINT = float3(0.6, 0.56, 0.4);

// Mirrors a point into the first half of one of count equal sectors around the x axis.
float2 foldIntoSector(float2 point, float count, float phase) {
  float sector = 6.2832 / count;
  float angle = abs(mod(atan(point.y, point.x + 1e-6) + (0.5 + phase) * sector, sector) - 0.5 * sector);
  return length(point) * float2(cos(angle), sin(angle));
}

// The shapes are signed distances in emblem radii, negative inside.
float getEmblemDistance(float2 point) {
  float radius = length(point);
  float scallops = length(foldIntoSector(point, 28.0, 0.0) - float2(0.89, 0)) - 0.11;
  float rim = max(min(scallops, radius - 0.93), 0.79 - radius);
  float ring = abs(radius - 0.715) - 0.016;
  float longPoints = dot(foldIntoSector(point, 4.0, 0.0) - float2(0.65, 0), float2(0.29, 0.957));
  float shortPoints = dot(foldIntoSector(point, 4.0, 0.5) - float2(0.5, 0), float2(0.33, 0.944));
  return min(min(rim, ring), min(longPoints, shortPoints));
}

float getVarnishDistance(float2 point) {
  float radius = length(point);
  if (radius < 1.1) {
    return getEmblemDistance(point);
  }
  float index = clamp(floor((radius - 1.15) / 0.55), 0.0, 4.0);
  return abs(radius - 1.425 - 0.55 * index) - (0.19 - 0.033 * index);
}

// Slope of a raised shape, from its distances at a point and a step along x and y.
const float2 STEP = float2(0.004, 0);
float2 getBevelSlope(float3 distances, float bevelWidth) {
  float2 outward = (distances.yz - distances.x) / STEP.x;
  return -outward * smoothstep(-bevelWidth, 0.0, distances.x);
}

// varnishedColor is the print under the varnish, without the paper's own sheen.
float3 applySpotUv(float3 color, float3 varnishedColor, float2 point, float2 slope, float3 ray, float pixelSize) {
  float2 local = (point - emblemCenter) / emblemRadius;
  if (length(local) > RINGS_RADIUS) {
    return color;
  }
  float3 distances = float3(
    getVarnishDistance(local), getVarnishDistance(local + STEP), getVarnishDistance(local + STEP.yx));
  float localPixelSize = pixelSize / emblemRadius;
  float2 bevel = getBevelSlope(distances, 0.03 + localPixelSize);
  float rimLight = getDiffuseLight(point, 0.4 * bevel) - getDiffuseLight(point, float2(0));
  float across = getWindowPoint(ray, slope + 0.06 * bevel).x;
  float reflection = 0.27 * getBand(across, 0.05, 0.06, 0.06);
  float3 varnish = varnishedColor * (0.86 + rimLight) + DAYLIGHT * reflection + 0.7 * max(rimLight, 0.0);
  return mix(color, varnish, getCoverage(distances.x, localPixelSize));
}

float3 applyFoil(float3 color, float2 point, float2 slope, float3 ray, float pixelSize) {
  float2 local = (point - emblemCenter) / emblemRadius;
  if (length(local) > 1.2) {
    return color;
  }
  float3 distances = float3(
    getEmblemDistance(local), getEmblemDistance(local + STEP), getEmblemDistance(local + STEP.yx));
  float localPixelSize = pixelSize / emblemRadius;
  float2 facets = length(local) < 0.67 ? (distances.x - distances.yz) / STEP.x : -0.8 * local;
  float2 foilSlope = slope + 0.07 * facets
    + 0.1 * getBevelSlope(distances, 0.02 + localPixelSize)
    + 0.012 * sampleTooth(point, pixelSize).xy;
  float across = getWindowPoint(ray, foilSlope).x;
  // Metal mirrors the whole room, so it has bright and dark bands at every angle.
  float room = 0.5 + 0.5 * cos(15.0 * across);
  float3 foil = mix(GOLD_SHADOW, GOLD, room) + GOLD_GLINT * getBand(across, 0.0, 0.04, 0.06);
  float impression = 1.0 - 0.25 * (1.0 - smoothstep(0.0, 0.035, distances.x));
  return mix(color * impression, foil, getCoverage(distances.x, localPixelSize));
}
`;
