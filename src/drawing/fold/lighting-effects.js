import { Skia } from '@shopify/react-native-skia';

const MAX_SHEET_COUNT = 4;

// Each sheet is the rectangle that its chord (x1, z1, x2, z2) sweeps along y.
const SHADOW_SOURCE = `
const int SHEET_COUNT = ${MAX_SHEET_COUNT};
const float3 LIGHT = float3(-0.48, -0.5, 0.72);
const float EPSILON = 0.00001;

uniform float4 sheets[SHEET_COUNT];
uniform float halfLength;

float getCross(float2 a, float2 b) {
  return a.x * b.y - a.y * b.x;
}

// The share of the light that a sheet blocks. The penumbra widens with distance.
float getShadow(float3 point, float4 sheet) {
  float2 chord = sheet.zw - sheet.xy;
  float2 offset = sheet.xy - point.xz;
  float determinant = getCross(LIGHT.xz, chord);
  if (abs(determinant) < EPSILON) {
    return 0.0;
  }
  float range = getCross(offset, chord) / determinant;
  if (range < EPSILON) {
    return 0.0;
  }
  float blur = 0.004 + 0.16 * range;
  float startSide = smoothstep(-blur, blur, getCross(LIGHT.xz, offset));
  float endSide = smoothstep(-blur, blur, getCross(LIGHT.xz, offset + chord));
  float margin = halfLength - abs(point.y + LIGHT.y * range);
  return abs(endSide - startSide) * smoothstep(-blur, blur, margin);
}
`;

// Coordinates are those of the texture: x across the creases and y along them.
const PAPER_SOURCE = `
uniform shader artwork;
uniform float2 eye;
uniform float3x3 printMatrix;
uniform float3 tint;
uniform float gloss;
uniform float sheetIndex;
uniform float2 offsets;
uniform float4 ends;
uniform float4 normals;

// The share of the ambient light that a sheet blocks: its form factor in 2D.
float getOcclusion(float2 point, float2 normal, float4 sheet) {
  float2 a = sheet.xy - point;
  float2 b = sheet.zw - point;
  a = float2(getCross(a, normal), dot(a, normal));
  b = float2(getCross(b, normal), dot(b, normal));
  if (max(a.y, b.y) < EPSILON) {
    return 0.0;
  }
  if (a.y < 0.0) {
    a = mix(a, b, a.y / (a.y - b.y));
  } else if (b.y < 0.0) {
    b = mix(b, a, b.y / (b.y - a.y));
  }
  return 0.5 * abs(a.x / (length(a) + EPSILON) - b.x / (length(b) + EPSILON));
}

half4 main(float2 position) {
  float fraction = (position.x - offsets.x) / (offsets.y - offsets.x);
  fraction = clamp(fraction, 0.002, 0.998);
  float2 base = mix(ends.xy, ends.zw, fraction);
  float3 point = float3(base.x, (2.0 * position.y - 1.0) * halfLength, base.y);
  float2 normal = normalize(mix(normals.xy, normals.zw, fraction));

  float shadow = 0.0;
  float occlusion = 0.0;
  for (int index = 0; index < SHEET_COUNT; index++) {
    if (float(index) != sheetIndex) {
      shadow += getShadow(point, sheets[index]);
      occlusion += getOcclusion(base, normal, sheets[index]);
    }
  }
  float exposure = 1.0 - min(shadow, 1.0);
  float incidence = dot(normal, LIGHT.xz);
  float ambient = (0.78 + 0.04 * incidence) * (1.0 - 0.36 * min(occlusion, 1.0));
  float falloff = 1.0 + 0.07 * dot(point, LIGHT);
  float brightness = (ambient + 0.23 * max(incidence, 0.0) * exposure) * falloff;

  // Coated paper reflects a tall softbox to the left of the camera.
  float3 ray = normalize(point - float3(0.0, eye));
  float3 reflection = reflect(ray, float3(normal.x, 0.0, normal.y));
  float deviation = (reflection.x + 0.56 - 0.5 * reflection.y) / 0.16;
  float sheen = gloss * exposure * exp(-deviation * deviation);

  float4 ink = artwork.eval(position);
  float3 color = (ink.rgb * printMatrix + 1.0 - ink.a) * tint * min(brightness, 1.0);
  return half4(mix(color, float3(1.0), sheen), 1.0);
}
`;

// The ground is the plane through origin that x and depthAxis span.
const GROUND_SOURCE = `
uniform float3 origin;
uniform float3 depthAxis;
uniform float radius;

float getDistance(float3 point, float4 sheet) {
  float2 chord = sheet.zw - sheet.xy;
  float2 offset = point.xz - sheet.xy;
  float fraction = saturate(dot(offset, chord) / (dot(chord, chord) + EPSILON));
  return length(float3(offset - chord * fraction, max(abs(point.y) - halfLength, 0.0)));
}

half4 main(float2 position) {
  float3 point = origin + float3(position.x, 0.0, 0.0) + depthAxis * position.y;
  float shadow = 0.0;
  float gap = radius;
  for (int index = 0; index < SHEET_COUNT; index++) {
    shadow += getShadow(point, sheets[index]);
    gap = min(gap, getDistance(point, sheets[index]));
  }
  float fade = 1.0 - smoothstep(0.1 * radius, radius, length(position));
  float light = (1.0 - 0.5 * min(shadow, 1.0))
    * (1.0 - 0.35 * exp(-gap / 0.1))
    * (1.0 - 0.6 * exp(-gap / 0.018));
  // A pool of light gives the shadow contrast on the dark backdrop.
  float glow = 0.17 * fade * light * light;
  return half4(float3(glow), glow + (1.0 - glow) * (1.0 - light)) * fade;
}
`;

export const PAPER_EFFECT = Skia.RuntimeEffect.Make(
  SHADOW_SOURCE + PAPER_SOURCE,
);
export const GROUND_EFFECT = Skia.RuntimeEffect.Make(
  SHADOW_SOURCE + GROUND_SOURCE,
);

/** Returns the values of `sheets` and `halfLength`, which both effects take first. */
export function getShadowUniforms(sheets, creaseLength) {
  'worklet';
  const uniforms = [];
  for (let index = 0; index < MAX_SHEET_COUNT; index++) {
    // An unused entry is a chord of zero length, which blocks no light.
    const points = sheets[index] ?? [sheets[0][0]];
    const end = points[points.length - 1];
    uniforms.push(points[0].x, points[0].z, end.x, end.z);
  }
  return [...uniforms, creaseLength / 2];
}
