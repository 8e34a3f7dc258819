/** SkSL for the studio: a low key light for relief, and a window to reflect. */
export const LIGHTING_SOURCE = `
const float3 DAYLIGHT = float3(0.93, 1.0, 1.08);

float3 getNormal(float2 slope) {
  return normalize(float3(-slope, 1));
}

// Irradiance, a little under 1 on a flat sheet so that white can still show a reflection.
float getDiffuseLight(float2 point, float2 slope) {
  float2 bearing = float2(-0.62, -0.58) + 0.4 * lightOffset;
  float falloff = 0.05 * dot(point, bearing) / max(halfSize.x, halfSize.y);
  return 0.88 + falloff + 0.62 * dot(getNormal(slope).xy, bearing);
}

// Where the reflected ray meets the window: x across its panes and y along them.
// The window follows the camera, so that its reflection stays in view at any tilt.
float2 getWindowPoint(float3 ray, float2 slope) {
  float2 offset = reflect(ray, getNormal(slope)).xy + cameraBackward.xy - 0.17 * lightOffset;
  return float2x2(1.0, -0.58, 0.58, 1.0) * offset;
}

float getBand(float position, float center, float halfWidth, float blur) {
  return smoothstep(-blur, blur, position - center + halfWidth)
    - smoothstep(-blur, blur, position - center - halfWidth);
}

// Radiance of the window, about 0 to 1, as a surface of the given roughness blurs it.
float getReflection(float2 windowPoint, float blur) {
  float across = windowPoint.x;
  float panes = getBand(across, -0.03, 0.05, blur) * (0.3 + 0.7 * smoothstep(-0.1 - blur, 0.03, across))
    + 0.7 * getBand(across, 0.046, 0.012, blur)
    + 0.35 * getBand(across, 0.25, 0.03, blur)
    + 0.5 * getBand(across, -0.3, 0.04, blur);
  float glow = 0.1 * exp(-60.0 * across * across);
  // A rough surface also gathers light from beyond the panes.
  return (panes * (1.0 + 2.0 * blur) + glow) * (1.0 - 0.65 * smoothstep(-0.2, 0.3, windowPoint.y));
}
`;
