import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {
  getCameraTransform,
  getOverviewCamera,
  getRectCamera,
  panCamera,
  toggleCameraZoom,
  zoomCamera,
} from './proof-camera';

const ZOOM_TIMING = { duration: 250 };

/**
 * Returns `{ gesture, transform, zoomToRect }` for a `frame` of proof-camera.js.
 * `transform` is a shared value that holds the result of getCameraTransform.
 */
export function useProofCamera(frame) {
  const camera = useSharedValue(getOverviewCamera(frame));

  const pinch = usePinchGesture({
    onUpdate: event => {
      'worklet';
      camera.set(zoomCamera(camera.get(), frame, event));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: event => {
      'worklet';
      camera.set(panCamera(camera.get(), frame, event));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: event => {
      'worklet';
      const target = toggleCameraZoom(camera.get(), frame, event);
      camera.set(withTiming(target, ZOOM_TIMING));
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    transform: useDerivedValue(() => getCameraTransform(camera.get(), frame)),
    zoomToRect: rect =>
      camera.set(withTiming(getRectCamera(rect, frame), ZOOM_TIMING)),
  };
}
