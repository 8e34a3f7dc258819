import { useEffect, useMemo } from 'react';
import { createPicture, Picture } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { createMaterial, disposeMaterial } from './create-material';
import { drawPiece } from './draw-piece';

/**
 * Redraws the piece on the UI thread. `material` holds createMaterial's options.
 * `progress`, `insideFraction`, `yaw` and `pitch` are shared values; they and the
 * other props are described at drawPiece.
 */
export function FoldScene({
  model,
  material,
  viewport,
  progress,
  insideFraction,
  yaw,
  pitch,
}) {
  const texturedMaterial = useMemo(() => createMaterial(material), [material]);
  const picture = useDerivedValue(() => {
    const pose = {
      progress: progress.get(),
      insideFraction: insideFraction.get(),
      yaw: yaw.get(),
      pitch: pitch.get(),
    };
    return createPicture(canvas =>
      drawPiece(canvas, { model, material: texturedMaterial, pose, viewport }),
    );
  });

  // This follows useDerivedValue, so the UI thread stops drawing with the
  // textures before it disposes of them.
  useEffect(
    () => () => scheduleOnUI(disposeMaterial, texturedMaterial),
    [texturedMaterial],
  );

  return <Picture picture={picture} />;
}
