import { createPicture, Picture } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';
import { drawPiece } from './draw-piece';

/**
 * Redraws the piece on the UI thread. `progress`, `insideFraction`, `yaw` and
 * `pitch` are shared values; they and the other props are described at drawPiece.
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
  const picture = useDerivedValue(() => {
    const pose = {
      progress: progress.get(),
      insideFraction: insideFraction.get(),
      yaw: yaw.get(),
      pitch: pitch.get(),
    };
    return createPicture(canvas =>
      drawPiece(canvas, { model, material, pose, viewport }),
    );
  });
  return <Picture picture={picture} />;
}
