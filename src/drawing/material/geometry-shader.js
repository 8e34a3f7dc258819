/** SkSL that casts a ray at the curled sheet, its cut edge and its shadow. */
export const GEOMETRY_SOURCE = `
uniform float2 viewCenter;
uniform float focalLength;
uniform float3 cameraPosition;
uniform float3 cameraRight;
uniform float3 cameraDown;
uniform float3 cameraBackward;
uniform float2 lightOffset;
uniform float facing;
uniform float2 halfSize;
uniform float cornerRadius;
uniform float thickness;
uniform float curvature;

float3 getRay(float2 viewPoint) {
  float2 offset = viewPoint - viewCenter;
  return normalize(offset.x * cameraRight + offset.y * cameraDown - focalLength * cameraBackward);
}

// The sheet is the quadric z = dot(point, slope) / 2. It flattens as it turns
// edge-on, so that a ray meets it only once.
float2 getCurlSlope(float2 point) {
  return curvature * facing * facing * (float2x2(1.0, 0.45, 0.45, 0.4) * point);
}

// Returns the distance along the ray to the surface at depth below the visible side.
float intersectSheet(float3 ray, float depth) {
  float2 originSlope = getCurlSlope(cameraPosition.xy);
  float a = 0.5 * dot(ray.xy, getCurlSlope(ray.xy));
  float b = dot(ray.xy, originSlope) - ray.z;
  float c = 0.5 * dot(cameraPosition.xy, originSlope) - cameraPosition.z - depth;
  float root = sqrt(max(b * b - 4.0 * a * c, 0.0));
  // Both forms give the same root; each avoids cancellation for its sign of b.
  float reach = b > 0.0 ? -2.0 * c / (b + root) : (root - b) / max(2.0 * a, 1e-9);
  return min(reach, 4.0 * focalLength);
}

// Signed distance to the trim, negative inside.
float getOutlineDistance(float2 point, float radius) {
  float2 corner = abs(point) - halfSize + radius;
  return length(max(corner, 0.0)) + min(max(corner.x, corner.y), 0.0) - radius;
}

float getCoverage(float signedDistance, float pixelSize) {
  return saturate(0.5 - signedDistance / pixelSize);
}

// Signed distance to the cut edge, for a ray that meets the two sides at top and bottom.
float getEdgeDistance(float2 top, float2 bottom) {
  float nearest = getOutlineDistance(top, cornerRadius);
  for (int index = 1; index <= 6; index++) {
    float2 point = mix(top, bottom, float(index) / 6.0);
    nearest = min(nearest, getOutlineDistance(point, cornerRadius));
  }
  return nearest;
}

float getPenumbra(float2 point, float blur) {
  float radius = min(cornerRadius + blur, min(halfSize.x, halfSize.y));
  return 1.0 - smoothstep(-blur, blur, getOutlineDistance(point, radius));
}

// Opacity of the shadow on the table. It spreads where the sheet curls away.
float getShadow(float3 ray) {
  float reach = (cameraPosition.z + thickness) / max(-ray.z, 0.001);
  float2 point = cameraPosition.xy + reach * ray.xy;
  float2 nearest = clamp(point, -halfSize, halfSize);
  float gap = 1.5 + thickness + 0.5 * dot(nearest, getCurlSlope(nearest));
  float2 direction = float2(0.5, 0.7) - 0.5 * lightOffset;
  float spread = 0.16 * max(halfSize.x, halfSize.y);
  float direct = 0.55 * getPenumbra(point - 0.8 * gap * direction, 0.75 * gap);
  float ambient = 0.4 * getPenumbra(point - 0.45 * spread * direction, spread);
  return (direct + ambient - direct * ambient) * smoothstep(0.1, 0.7, facing);
}
`;
