import { usePanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { PITCH } from '../../drawing/fold/camera';

const YAW_PER_POINT = Math.PI / 200;
const PITCH_PER_POINT = Math.PI / 600;
const RETURN_TIMING = { duration: 600 };

/** Turns the piece while it is dragged. On release it returns to the chosen side. */
export function useOrbitGesture({ isHorizontal }) {
  const yaw = useSharedValue(0);
  const pitch = useSharedValue(PITCH.rest);
  const gesture = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const [across, along] = isHorizontal
        ? [changeY, changeX]
        : [changeX, changeY];
      yaw.set(yaw.get() - across * YAW_PER_POINT);
      pitch.set(
        clamp(pitch.get() + along * PITCH_PER_POINT, PITCH.min, PITCH.max),
      );
    },
    onDeactivate: () => {
      'worklet';
      yaw.set(withTiming(0, RETURN_TIMING));
      pitch.set(withTiming(PITCH.rest, RETURN_TIMING));
    },
  });
  return { gesture, yaw, pitch };
}
