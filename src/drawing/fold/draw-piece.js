import { Skia } from '@shopify/react-native-skia';
import { getPosedSection } from '../../domain/folding/piece-model';
import { interpolatePoint } from '../../domain/folding/section-geometry';
import { getVisibleStrips } from '../../domain/folding/visible-strips';
import { createPaint, createStrokePaint } from '../create-paint';
import {
  createCamera,
  getPlaneMatrix,
  projectHomogeneous,
  projectPoint,
} from './camera';
import {
  getShadowUniforms,
  GROUND_EFFECT,
  PAPER_EFFECT,
} from './lighting-effects';

const GROUND_RADIUS = 1.4;
const WALL_GAP = 0.02;
// Anti-aliased neighbours overlap by this many points, or a seam shows.
const STRIP_OVERLAP = 0.8;
const CUT_EDGE_WIDTH = 0.7;
const LINE_COLOR = 'rgba(0, 0, 0, 0.16)';
const LEAF_LINE_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

/** Fills `rect` of the plane that `matrix` projects, and disposes of `shader`. */
function fillPlane({ canvas, planePaint }, { matrix, rect, shader }) {
  'worklet';
  planePaint.setShader(shader);
  canvas.save();
  canvas.concat(matrix);
  canvas.drawRect(rect, planePaint);
  canvas.restore();
  shader.dispose();
}

/** The piece stands on a floor or, with horizontal creases, is in front of a wall. */
function drawGround(frame, sheets) {
  'worklet';
  const { camera, halfLength, shadowUniforms } = frame;
  const wallZ = Math.min(...sheets.flat().map(point => point.z)) - WALL_GAP;
  const [y, z] = camera.isHorizontal ? [0, wallZ] : [halfLength, 0];
  const [axisY, axisZ] = camera.isHorizontal ? [1, 0] : [0, 1];
  fillPlane(frame, {
    matrix: getPlaneMatrix(
      projectHomogeneous(camera, { x: 0, z }, y),
      projectHomogeneous(camera, { x: 1, z }, y),
      projectHomogeneous(camera, { x: 0, z: z + axisZ }, y + axisY),
    ),
    rect: {
      x: -GROUND_RADIUS,
      y: -GROUND_RADIUS,
      width: 2 * GROUND_RADIUS,
      height: 2 * GROUND_RADIUS,
    },
    shader: GROUND_EFFECT.makeShader(
      shadowUniforms.concat([0, y, z], [0, axisY, axisZ], GROUND_RADIUS),
    ),
  });
}

function drawStrip(frame, strip, { textures, printMatrix, tint, gloss }) {
  'worklet';
  const { canvas, camera, halfLength, shadowUniforms, edgePaint } = frame;
  const { start, end, startOffset, endOffset, startNormal, endNormal } = strip;
  const span = endOffset - startOffset;
  const textureStart = interpolatePoint(start, end, -startOffset / span);
  const textureEnd = interpolatePoint(start, end, (1 - startOffset) / span);
  const from = projectPoint(camera, start, -halfLength);
  const to = projectPoint(camera, end, -halfLength);
  const projectedWidth =
    (strip.right - strip.left) * camera.eyeZ * camera.scale;
  const overlap = span * Math.min(1, STRIP_OVERLAP / projectedWidth);
  const uniforms = shadowUniforms.concat(
    [camera.eyeY, camera.eyeZ],
    printMatrix,
    tint,
    gloss,
    strip.sheetIndex,
    [startOffset, endOffset],
    [start.x, start.z, end.x, end.z],
    [startNormal.x, startNormal.z, endNormal.x, endNormal.z],
  );
  fillPlane(frame, {
    matrix: getPlaneMatrix(
      projectHomogeneous(camera, textureStart, -halfLength),
      projectHomogeneous(camera, textureEnd, -halfLength),
      projectHomogeneous(camera, textureStart, halfLength),
    ),
    rect: {
      x: startOffset - overlap,
      y: 0,
      width: span + 2 * overlap,
      height: 1,
    },
    shader: PAPER_EFFECT.makeShaderWithChildren(uniforms, [
      textures[strip.textureName],
    ]),
  });
  canvas.drawLine(from.x, from.y, to.x, to.y, edgePaint);
}

function drawPanelEdge({ canvas, camera, halfLength, linePaint }, point) {
  'worklet';
  const from = projectPoint(camera, point, -halfLength);
  const to = projectPoint(camera, point, halfLength);
  canvas.drawLine(from.x, from.y, to.x, to.y, linePaint);
}

function drawTopPolyline({ canvas, camera, halfLength }, points, paint) {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  const vertices = points.map(point =>
    projectPoint(camera, point, -halfLength),
  );
  const path = builder.addPoly(vertices, false).build();
  canvas.drawPath(path, paint);
  path.dispose();
  builder.dispose();
}

/** Draws the top of a stack of pages, which nothing else can hide. */
function drawBlockHead(frame, [cover, page]) {
  'worklet';
  drawTopPolyline(frame, [...cover].reverse().concat(page), frame.edgePaint);
  for (const fraction of LEAF_LINE_FRACTIONS) {
    const leaf = cover.map((point, index) =>
      interpolatePoint(point, page[index], fraction),
    );
    drawTopPolyline(frame, leaf, frame.linePaint);
  }
}

function createPaints(edgeColor) {
  'worklet';
  const edgePaint = createPaint(edgeColor);
  edgePaint.setStrokeWidth(CUT_EDGE_WIDTH);
  const linePaint = createStrokePaint(LINE_COLOR, CUT_EDGE_WIDTH / 2);
  return { planePaint: Skia.Paint(), edgePaint, linePaint };
}

/**
 * Draws one frame of the piece.
 *
 * @param {object} scene.model from createPieceModel
 * @param {object} scene.material from createMaterial
 * @param {object} scene.pose that of getPosedSection, with the camera's `pitch`
 * @param {object} scene.viewport the rect that the piece is fitted into
 */
export function drawPiece(canvas, { model, material, pose, viewport }) {
  'worklet';
  const section = getPosedSection(model, pose);
  const camera = createCamera({ model, section, pitch: pose.pitch, viewport });
  const paints = createPaints(material.edgeColor);
  const frame = {
    ...paints,
    canvas,
    camera,
    halfLength: model.creaseLength / 2,
    shadowUniforms: getShadowUniforms(section.sheets, model.creaseLength),
  };
  drawGround(frame, section.sheets);
  for (const strip of getVisibleStrips(section.surfaces, camera.eyeZ)) {
    drawStrip(frame, strip, material);
    if (!model.book) {
      drawPanelEdge(frame, strip.start);
      drawPanelEdge(frame, strip.end);
    }
  }
  section.blocks.forEach(block => drawBlockHead(frame, block));
  Object.values(paints).forEach(paint => paint.dispose());
}
