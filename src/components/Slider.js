import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { colors, metrics, radii, shadows } from '../theme';

export const THUMB_SIZE = 28;
const TRACK_HEIGHT = 4;
const TICK_SIZE = 8;
const MAX_TICK_COUNT = 16;
const SNAP_TIMING = { duration: 120 };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function Rail({ color, width, tickCount }) {
  const fill = { backgroundColor: color };
  return (
    <View style={[styles.rail, fill, { width: width + TICK_SIZE }]}>
      {Array.from({ length: tickCount }, (_, index) => (
        <View key={index} style={[styles.tick, fill]} />
      ))}
    </View>
  );
}

// Memoised with stable props, so a new value does not rebuild the gestures.
const Track = memo(function SliderTrack({
  stopCount,
  position,
  draggedIndex,
  isLive,
  onChange,
  testID,
}) {
  const [trackWidth, setTrackWidth] = useState(0);
  const lastIndex = stopCount - 1;
  const tickCount = stopCount <= MAX_TICK_COUNT ? stopCount : 0;

  const getFraction = x => {
    'worklet';
    return clamp((x - THUMB_SIZE / 2) / trackWidth, 0, 1);
  };
  const dragThumb = ({ x }) => {
    'worklet';
    const index = Math.round(getFraction(x) * lastIndex);
    position.set(getFraction(x));
    if (isLive && index !== draggedIndex.get()) {
      scheduleOnRN(onChange, index);
    }
    draggedIndex.set(index);
  };
  const releaseThumb = ({ x }) => {
    'worklet';
    const index = draggedIndex.get() ?? Math.round(getFraction(x) * lastIndex);
    draggedIndex.set(null);
    position.set(withTiming(index / lastIndex, SNAP_TIMING));
    scheduleOnRN(onChange, index);
  };

  const pan = usePanGesture({
    // A touch that starts vertically is left to the enclosing scroll view.
    activeOffsetX: [-6, 6],
    failOffsetY: [-10, 10],
    onActivate: dragThumb,
    onUpdate: dragThumb,
    onDeactivate: releaseThumb,
    testID: `${testID}-pan`,
  });
  const tap = useTapGesture({
    maxDistance: 10,
    onActivate: releaseThumb,
    testID: `${testID}-tap`,
  });
  const gesture = useCompetingGestures(pan, tap);

  const fillStyle = useAnimatedStyle(() => ({
    width: THUMB_SIZE / 2 + position.get() * trackWidth,
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * trackWidth }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        onLayout={event =>
          setTrackWidth(
            Math.max(0, event.nativeEvent.layout.width - THUMB_SIZE),
          )
        }
        style={styles.track}
        testID={`${testID}-track`}
      >
        <Rail color={colors.track} width={trackWidth} tickCount={tickCount} />
        <Animated.View style={[styles.fill, fillStyle]}>
          <Rail
            color={colors.accent}
            width={trackWidth}
            tickCount={tickCount}
          />
        </Animated.View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
});

/**
 * A slider that snaps to evenly spaced stops.
 *
 * @param {number} props.stopCount at least 2
 * @param {number} props.index the current stop; fractional between two stops
 * @param {function} props.onChange receives the index of each stop reached
 * @param {object} [props.position] a shared value (0 to 1) that the thumb follows
 *   and sets, to drive an animation. onChange then runs only on release.
 */
export function Slider({
  label,
  valueText,
  stopCount,
  index,
  onChange,
  position,
  testID,
}) {
  const lastIndex = stopCount - 1;
  const ownPosition = useSharedValue(index / lastIndex);
  const thumbPosition = position ?? ownPosition;
  const draggedIndex = useSharedValue(null);
  const handleChange = useLatestCallback(onChange);

  useEffect(() => {
    if (draggedIndex.get() === null) {
      thumbPosition.set(withTiming(index / lastIndex, SNAP_TIMING));
    }
  }, [draggedIndex, index, lastIndex, thumbPosition]);

  function handleAccessibilityAction({ nativeEvent }) {
    const nextIndex =
      nativeEvent.actionName === 'increment'
        ? Math.floor(index) + 1
        : Math.ceil(index) - 1;
    onChange(clamp(nextIndex, 0, lastIndex));
  }

  return (
    <View
      accessible
      // iOS maps this role, and not role="slider", to the adjustable trait.
      accessibilityRole="adjustable"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={Math.round(index)}
      aria-valuetext={valueText}
      testID={testID}
    >
      <Track
        stopCount={stopCount}
        position={thumbPosition}
        draggedIndex={draggedIndex}
        isLive={!position}
        onChange={handleChange}
        testID={testID}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: metrics.touchTarget, justifyContent: 'center' },
  rail: {
    position: 'absolute',
    left: (THUMB_SIZE - TICK_SIZE) / 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: TRACK_HEIGHT,
    borderRadius: radii.pill,
  },
  tick: { width: TICK_SIZE, height: TICK_SIZE, borderRadius: radii.pill },
  fill: {
    position: 'absolute',
    height: '100%',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 4,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.control,
  },
});
