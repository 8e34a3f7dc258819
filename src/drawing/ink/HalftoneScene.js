import { Fill, Shader, Skia } from '@shopify/react-native-skia';
import { getTintDotAreas, PROCESS_INKS } from '../../domain/ink/process-inks';
import { inkColors } from '../../theme';

// An absorbent paper spreads and dulls the ink. `edgeBlur` is half the width of a
// dot's edge, in screen cells, and `haze` the fraction of paper colour in a solid.
const INK_HOLDOUT_BY_COATING = {
  uncoated: { edgeBlur: 0.08, haze: 0.22 },
  matte: { edgeBlur: 0.05, haze: 0.15 },
  silk: { edgeBlur: 0.04, haze: 0.11 },
  gloss: { edgeBlur: 0.03, haze: 0.06 },
};

const INK_RGBA = PROCESS_INKS.flatMap(ink =>
  Array.from(Skia.Color(inkColors[ink])),
);

const HALFTONE_EFFECT = Skia.RuntimeEffect.Make(`
uniform float4 paperColor;
uniform float4 inkColors[4];
uniform float4 dotAreas;
uniform float cellSize;
uniform float edgeBlur;
uniform float haze;

const float PI = 3.14159265;

// Returns 1 inside and 0 outside the disc of the given area at each cell's centre.
float getDiscMask(float2 cellPosition, float area) {
  float centerDistance = length(fract(cellPosition) - 0.5);
  float radius = sqrt(area / PI);
  float blur = min(edgeBlur, radius);
  return area > 0 ? 1 - smoothstep(radius - blur, radius + blur, centerDistance) : 0;
}

// Returns the light that one ink's screen of round dots lets through at position.
float3 getTransmittance(float2 position, float angleDegrees, float dotArea, float4 inkColor) {
  float angle = radians(angleDegrees);
  float2x2 rotation = float2x2(cos(angle), sin(angle), -sin(angle), cos(angle));
  float2 cellPosition = rotation * position / cellSize;
  // Dots that would overlap become a solid with round holes.
  float bareFraction = dotArea > PI / 4
    ? getDiscMask(cellPosition + 0.5, 1 - dotArea)
    : 1 - getDiscMask(cellPosition, dotArea);
  return mix(inkColor.rgb, float3(1), bareFraction);
}

half4 main(float2 position) {
  float3 color = paperColor.rgb
    * getTransmittance(position, 15, dotAreas[0], inkColors[0])
    * getTransmittance(position, 75, dotAreas[1], inkColors[1])
    * getTransmittance(position, 0, dotAreas[2], inkColors[2])
    * getTransmittance(position, 45, dotAreas[3], inkColors[3]);
  return half4(mix(color, paperColor.rgb, haze), 1);
}`);

/**
 * Fills the canvas with a four-colour or black halftone of `coveragePct` (1 to 100)
 * on `paper`, at the usual screen angles. `cellSize` is the distance between dots.
 */
export function HalftoneScene({ paper, coveragePct, isBlackOnly, cellSize }) {
  const uniforms = {
    paperColor: Array.from(Skia.Color(paper.tint)),
    inkColors: INK_RGBA,
    dotAreas: getTintDotAreas(coveragePct, isBlackOnly),
    cellSize,
    ...INK_HOLDOUT_BY_COATING[paper.coating],
  };
  return (
    <Fill>
      <Shader source={HALFTONE_EFFECT} uniforms={uniforms} />
    </Fill>
  );
}
