import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Caption } from '../../components/Text';
import { materialStrings } from '../../strings/material';
import { colors, metrics, radii, spacing } from '../../theme';

function PreviewButton(props) {
  return (
    <IconButton color="onBackdrop" size={22} style={styles.button} {...props} />
  );
}

/** The caption and buttons over the foot of the preview. `onFlip` is optional. */
export function PreviewControls({
  caption,
  isCloseUp,
  flipLabel,
  onZoom,
  onFlip,
}) {
  return (
    <View style={styles.controls}>
      <View style={styles.flipSlot}>
        {onFlip && (
          <PreviewButton
            icon="rotate-3d-variant"
            label={flipLabel}
            onPress={onFlip}
          />
        )}
      </View>
      <View style={styles.caption}>
        <Caption
          color="onBackdrop"
          isCentered
          maxFontSizeMultiplier={metrics.barFontScaleLimit}
        >
          {caption}
        </Caption>
      </View>
      <PreviewButton
        icon={isCloseUp ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={
          isCloseUp
            ? materialStrings.showWholeSheet
            : materialStrings.showCloseUp
        }
        onPress={onZoom}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  flipSlot: { width: metrics.touchTarget },
  // Solid fills keep their contrast when the close-up puts white paper behind them.
  button: {
    borderWidth: 1,
    borderColor: colors.backdropLight,
    backgroundColor: colors.backdropDark,
  },
  caption: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.backdropDark,
    pointerEvents: 'none',
  },
});
