import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Fill } from '../../components/Row';
import { Slider } from '../../components/Slider';
import { Caption } from '../../components/Text';
import { foldStrings } from '../../strings/fold';
import { colors, metrics, spacing } from '../../theme';

const STEP_COUNT = 20;
const SCALE_LIMIT = { maxFontSizeMultiplier: metrics.barFontScaleLimit };

function getButtonAppearance({ isPlaying, stoppedProgress }) {
  if (isPlaying) {
    return { icon: 'pause', label: foldStrings.pause };
  }
  return {
    icon: 'play',
    label:
      stoppedProgress === 1 ? foldStrings.playOpening : foldStrings.playClosing,
  };
}

/** Play and the scrubber. A flat sheet keeps the card, so the styles below stay still. */
export function PlaybackCard({ playback, isFlat }) {
  const { progress, stoppedProgress } = playback;
  if (isFlat) {
    return (
      <Card style={styles.card}>
        <Caption isCentered style={styles.hint}>
          {foldStrings.flatHint}
        </Caption>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <IconButton
        {...getButtonAppearance(playback)}
        color="onPrimary"
        onPress={playback.togglePlayback}
        style={styles.button}
        testID="fold-play-button"
      />
      <Caption aria-hidden {...SCALE_LIMIT}>
        {foldStrings.open}
      </Caption>
      <Fill>
        <Slider
          label={foldStrings.scrubber}
          valueText={foldStrings.formatClosedPercent(
            Math.round(stoppedProgress * 100),
          )}
          stopCount={STEP_COUNT + 1}
          index={stoppedProgress * STEP_COUNT}
          position={progress}
          onChange={index => playback.setStoppedProgress(index / STEP_COUNT)}
          testID="fold-slider"
        />
      </Fill>
      <Caption aria-hidden {...SCALE_LIMIT}>
        {foldStrings.closed}
      </Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: metrics.touchTarget + spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  button: { backgroundColor: colors.primary },
  hint: { flex: 1 },
});
