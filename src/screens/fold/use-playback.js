import { useCallback, useEffect, useRef, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// Part folded, where every panel shows.
const REST_PROGRESS = 0.3;
const REST_DURATION_MS = 800;
const FULL_DURATION_MS = 3200;

/**
 * Plays the fold, and starts again from the open sheet when `foldStyle` changes.
 * `progress` is a shared value from 0 (open) to 1 (closed), and `stoppedProgress`
 * is where it last came to rest, so that React renders only at the two ends of a run.
 */
export function usePlayback(foldStyle) {
  const progress = useSharedValue(0);
  const [stoppedProgress, setStoppedProgress] = useState(0);
  const [isPlaying, setPlaying] = useState(false);
  const latestRunId = useRef(0);

  const playTo = useCallback(
    (target, durationMs) => {
      const runId = ++latestRunId.current;
      const endRun = isFinished => {
        if (runId === latestRunId.current) {
          setPlaying(false);
          setStoppedProgress(previous => (isFinished ? target : previous));
        }
      };
      const timing = {
        duration: durationMs,
        easing: Easing.inOut(Easing.sin),
      };
      setPlaying(true);
      progress.set(
        withTiming(target, timing, isFinished => {
          'worklet';
          scheduleOnRN(endRun, isFinished);
        }),
      );
    },
    [progress],
  );

  useEffect(() => {
    if (foldStyle !== 'flat') {
      progress.set(0);
      playTo(REST_PROGRESS, REST_DURATION_MS);
    }
  }, [foldStyle, playTo, progress]);

  function togglePlayback() {
    if (isPlaying) {
      cancelAnimation(progress);
      setStoppedProgress(progress.get());
    } else {
      const target = stoppedProgress === 1 ? 0 : 1;
      playTo(target, Math.abs(target - stoppedProgress) * FULL_DURATION_MS);
    }
  }

  /** Opens the piece far enough to show every panel of a side. */
  function revealPanels() {
    if (progress.get() > REST_PROGRESS) {
      playTo(REST_PROGRESS, REST_DURATION_MS);
    }
  }

  return {
    progress,
    stoppedProgress,
    setStoppedProgress,
    isPlaying,
    togglePlayback,
    revealPanels,
  };
}
