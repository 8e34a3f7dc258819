import { Skia } from '@shopify/react-native-skia';
import { FINISH_SOURCE } from './finish-shader';
import { GEOMETRY_SOURCE } from './geometry-shader';
import { LIGHTING_SOURCE } from './lighting-shader';
import { NOISE_SOURCE, SOURCES_BY_TEXTURE } from './texture-shaders';

// Every variable is a float, because a half has only 11 bits on a phone's GPU.
const MAIN_SOURCE = `
uniform shader frontArtwork;
uniform shader backArtwork;
uniform float sideIndex;
uniform float pixelRatio;
uniform float3x3 printMatrix;
uniform float3 tint;
uniform float roughness;
uniform float reflectance;
uniform float inkAbsorption;
uniform float relief;
uniform float tooth;
uniform float hasSpotUv;
uniform float hasFoil;

float3 decodeGamma(float3 color) {
  return pow(max(color, 0.0), float3(2.2));
}

float3 encodeGamma(float3 color) {
  return pow(saturate(color), float3(1.0 / 2.2));
}

// The fraction of light that the ink lets through. Transparent pixels are bare paper.
float3 sampleInk(float2 point) {
  float4 artwork = sideIndex < 0.5 ? frontArtwork.eval(point) : backArtwork.eval(point);
  return artwork.rgb * printMatrix + 1.0 - artwork.a;
}

float3 shadeSide(float2 point, float3 ink, float3 ray, float pixelSize) {
  PaperSample paper = sampleTexture(point, pixelSize);
  float3 grain = tooth * sampleTooth(point, pixelSize);
  float2 reliefSlope = relief * paper.slope + 0.055 * grain.xy;
  float light = getDiffuseLight(point, reliefSlope + 0.5 * getCurlSlope(point));

  // Ink covers the hollows of an absorbent paper less than its peaks.
  float inkLoss = inkAbsorption * (1.0 - 0.45 * relief * paper.height - 0.5 * grain.z);
  float3 paperColor = tint * paper.shade;
  float3 color = light * decodeGamma(paperColor * mix(ink, float3(1), inkLoss));

  // No sheet is optically flat: slow waves bend the edges of a reflection.
  float2 waveSlope = 0.007 * sampleNoise(1.1 * point / max(halfSize.x, halfSize.y) + 4.4).xy;
  float2 windowPoint = getWindowPoint(ray, waveSlope + (0.1 + 0.9 * roughness) * reliefSlope);
  float reflection = reflectance * getReflection(windowPoint, roughness);
  // Slopes that face the key light glint, which shows the texture in dark ink.
  float glint = 0.07 * max(light - getDiffuseLight(point, 0.5 * getCurlSlope(point)), 0.0);
  color = color * (1.0 - 0.25 * reflectance) + DAYLIGHT * reflection + glint;

  if (sideIndex < 0.5 && hasSpotUv > 0.5) {
    float3 varnishedColor = light * decodeGamma(paperColor * ink);
    color = applySpotUv(color, varnishedColor, point, waveSlope + 0.05 * reliefSlope, ray, pixelSize);
  }
  if (sideIndex < 0.5 && hasFoil > 0.5) {
    color = applyFoil(color, point, waveSlope + 0.1 * reliefSlope, ray, pixelSize);
  }
  return encodeGamma(color);
}

// The cut edge shows unprinted paper, darker along the top and bottom than the sides.
float3 shadeEdge(float2 point, float pixelSize) {
  float2 outward = normalize(max(abs(point) - halfSize + cornerRadius, 0.001));
  return tint * (0.72 + 0.16 * outward.x + 0.07 * sampleTooth(point, pixelSize).z);
}

half4 main(float2 viewPoint) {
  float3 ray = getRay(viewPoint);
  float reach = intersectSheet(ray, 0.0);
  float2 point = cameraPosition.xy + reach * ray.xy;
  float2 lowerPoint = cameraPosition.xy + intersectSheet(ray, thickness) * ray.xy;
  float pixelSize = max(reach, 1.0) / (focalLength * pixelRatio * sqrt(max(-ray.z, 0.05)));
  // Mipmap selection is undefined after a branch that neighbouring pixels do not share.
  float3 ink = sampleInk(point);

  float4 shadow = float4(0, 0, 0, getShadow(ray));
  float sheetCoverage = getCoverage(getEdgeDistance(point, lowerPoint), pixelSize);
  if (sheetCoverage == 0.0) {
    return shadow;
  }
  float sideCoverage = getCoverage(getOutlineDistance(point, cornerRadius), pixelSize);
  float3 color = mix(
    shadeEdge(point, pixelSize), shadeSide(point, ink, ray, pixelSize), sideCoverage / sheetCoverage);
  return mix(shadow, float4(color, 1), sheetCoverage);
}
`;

const effectsByTexture = new Map();

/** Returns the runtime effect that draws a sheet of `texture`, compiled on first use. */
export function getSheetEffect(texture) {
  if (!effectsByTexture.has(texture)) {
    const source = [
      GEOMETRY_SOURCE,
      LIGHTING_SOURCE,
      NOISE_SOURCE,
      SOURCES_BY_TEXTURE[texture],
      FINISH_SOURCE,
      MAIN_SOURCE,
    ].join('');
    effectsByTexture.set(texture, Skia.RuntimeEffect.Make(source));
  }
  return effectsByTexture.get(texture);
}
