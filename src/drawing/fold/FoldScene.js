import { useEffect, useMemo } from 'react';
import { Picture, Skia } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { createMaterial, disposeMaterial } from './create-material';
import { drawPiece } from './draw-piece';
import { usePictureDisposal } from './use-picture-disposal';

/** Returns the SkPicture of a frame. Skia's createPicture does not dispose of its recorder. */
function recordPiece(scene) {
  'worklet';
  const recorder = Skia.PictureRecorder();
  drawPiece(recorder.beginRecording(), scene);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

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
    return recordPiece({ model, material: texturedMaterial, pose, viewport });
  });
  usePictureDisposal(picture);

  // This follows useDerivedValue, so the UI thread stops drawing with the
  // textures before it disposes of them.
  useEffect(
    () => () => scheduleOnUI(disposeMaterial, texturedMaterial),
    [texturedMaterial],
  );

  return <Picture picture={picture} />;
}
