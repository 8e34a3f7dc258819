import { Skia } from '@shopify/react-native-skia';
import { hasFinishKind } from '../../domain/material/finish-kinds';
import { getSheetThicknessMm } from '../../domain/material/sheet-thickness';
import { getSurfaceOptics } from '../../domain/material/surface-optics';
import { getPrintMatrix } from '../print-colors';

// At true scale the edge of most papers would be thinner than a pixel.
const EDGE_POINTS_PER_MM = 8;
const MAX_EDGE_THICKNESS = 10;

// Thin paper curls at its corners, and board lies flat.
const MAX_CURL_SLOPE = 0.24;
const HALF_CURL_THICKNESS_MM = 0.22;

/** Returns the uniforms of the sheet effect that do not depend on the pose. */
export function getMaterialUniforms({ layout, paper, finishes, isBlackOnly }) {
  const thicknessMm = getSheetThicknessMm(paper);
  const curlSlope =
    MAX_CURL_SLOPE / (1 + (thicknessMm / HALF_CURL_THICKNESS_MM) ** 2);
  const halfSize = [layout.width / 2, layout.height / 2];
  const [red, green, blue] = Skia.Color(paper.tint);
  return {
    ...getSurfaceOptics(paper, finishes),
    printMatrix: getPrintMatrix(isBlackOnly),
    tint: [red, green, blue],
    halfSize,
    thickness: Math.min(thicknessMm * EDGE_POINTS_PER_MM, MAX_EDGE_THICKNESS),
    curvature: curlSlope / Math.hypot(...halfSize),
    cornerRadius: hasFinishKind(finishes, 'round-corners')
      ? layout.roundCornerRadius
      : 0,
    emblemCenter: layout.emblemCenter,
    emblemRadius: layout.emblemRadius,
    hasSpotUv: Number(hasFinishKind(finishes, 'spot-uv')),
    hasFoil: Number(hasFinishKind(finishes, 'foil')),
  };
}
