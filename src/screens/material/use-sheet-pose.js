import { useEffect, useState } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { getFocusAtPoint } from '../../domain/material/sheet-camera';

const FULL_TILT_DRAG_DISTANCE = 130;

// withTiming jumps straight to its end while Reduce Motion is on.
const MOVE_TIMING = { duration: 600, easing: Easing.inOut(Easing.cubic) };
const SWEEP_TIMING = { duration: 900, easing: Easing.out(Easing.cubic) };

/** Returns a shared value that passes the light over each new paper or finish. */
function useLightSweep(paper, finishes) {
  const sweep = useSharedValue(1);
  useEffect(() => {
    sweep.set(1);
    sweep.set(withTiming(0, SWEEP_TIMING));
  }, [sweep, paper, finishes]);
  return sweep;
}

/** Returns the `pose` that MaterialScene follows, with the gesture and actions that set it. */
export function useSheetPose({ layout, paper, finishes }) {
  const [isCloseUp, setCloseUp] = useState(false);
  const [isFlipped, setFlipped] = useState(false);
  const tiltX = useSharedValue(0);
  const tiltY = useSharedValue(0);
  const flip = useSharedValue(0);
  const zoom = useSharedValue(0);
  const focus = useSharedValue(layout.defaultFocus);
  const sweep = useLightSweep(paper, finishes);
  const pose = useDerivedValue(() => ({
    tiltX: tiltX.get(),
    tiltY: tiltY.get(),
    flip: flip.get(),
    zoom: zoom.get(),
    sweep: sweep.get(),
    focus: focus.get(),
  }));

  function toggleCloseUp(nextFocus = layout.defaultFocus) {
    if (!isCloseUp) {
      focus.set(nextFocus);
    }
    zoom.set(withTiming(isCloseUp ? 0 : 1, MOVE_TIMING));
    tiltX.set(withTiming(0, MOVE_TIMING));
    tiltY.set(withTiming(0, MOVE_TIMING));
    setCloseUp(!isCloseUp);
  }

  function toggleSide() {
    flip.set(withTiming(isFlipped ? 0 : 1, MOVE_TIMING));
    setFlipped(!isFlipped);
  }

  const handleTap = useLatestCallback(viewPoint =>
    toggleCloseUp(getFocusAtPoint(layout, pose.get(), viewPoint)),
  );
  const pan = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      tiltX.set(clamp(tiltX.get() + changeX / FULL_TILT_DRAG_DISTANCE, -1, 1));
      tiltY.set(clamp(tiltY.get() + changeY / FULL_TILT_DRAG_DISTANCE, -1, 1));
    },
  });
  const tap = useTapGesture({
    maxDistance: 10,
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(handleTap, { x, y });
    },
    testID: 'sheet-tap',
  });
  const gesture = useCompetingGestures(pan, tap);

  return { pose, gesture, isCloseUp, isFlipped, toggleCloseUp, toggleSide };
}
