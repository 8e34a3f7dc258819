import { memo, useEffect, useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Canvas } from '@shopify/react-native-skia';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { Icon } from '../../components/Icon';
import { Caption } from '../../components/Text';
import { roundUpPageCount } from '../../domain/folding/page-count';
import { createPieceModel } from '../../domain/folding/piece-model';
import { FoldScene } from '../../drawing/fold/FoldScene';
import { selectSettings } from '../../store/data-slice';
import { foldStrings } from '../../strings/fold';
import { colors, spacing } from '../../theme';
import { describePiece } from './describe-piece';
import { selectPiece } from './select-piece';
import { useOrbitGesture } from './use-orbit-gesture';

const TURN_TIMING = { duration: 800 };
const CAPTION_HEIGHT = 34;
const MARGIN_FRACTION = 0.07;
const CAPTION_PROPS = { color: 'onBackdrop', maxFontSizeMultiplier: 1.2 };

/** Leaves a caption's height above and below the piece, while there is room. */
function getViewport(width, height) {
  const x = MARGIN_FRACTION * width;
  const y = Math.min(
    Math.max(CAPTION_HEIGHT, MARGIN_FRACTION * height),
    height / 3,
  );
  return { x, y, width: width - 2 * x, height: height - 2 * y };
}

export const FoldPreview = memo(function PiecePreview({
  width,
  height,
  side,
  material,
  progress,
}) {
  const piece = useSelector(selectPiece);
  const { units } = useSelector(selectSettings);
  const model = useMemo(
    () =>
      createPieceModel({
        ...piece,
        pageCount: roundUpPageCount(piece.pageCount),
      }),
    [piece],
  );
  const viewport = useMemo(() => getViewport(width, height), [width, height]);
  const { gesture, yaw, pitch } = useOrbitGesture(model);
  const insideFraction = useSharedValue(0);

  useEffect(() => {
    insideFraction.set(withTiming(side === 'back' ? 1 : 0, TURN_TIMING));
  }, [insideFraction, side]);

  const summary = describePiece(piece, side, units);
  const sideLabel = foldStrings.getViewLabels(piece.foldStyle)[side];
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={foldStrings.describePreview(
          piece.foldStyle,
          sideLabel,
          summary,
        )}
        aria-busy={!material}
        style={styles.preview}
        testID="fold-preview"
      >
        {material && (
          <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
            <FoldScene
              model={model}
              material={material}
              viewport={viewport}
              progress={progress}
              insideFraction={insideFraction}
              yaw={yaw}
              pitch={pitch}
            />
          </Canvas>
        )}
        <View style={styles.hint}>
          <Icon name="rotate-3d-variant" size={16} color="onBackdrop" />
          <Caption {...CAPTION_PROPS}>{foldStrings.dragHint}</Caption>
        </View>
        {!material && <ActivityIndicator color={colors.onBackdrop} />}
        <Caption isCentered {...CAPTION_PROPS}>
          {summary}
        </Caption>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  preview: { flex: 1, justifyContent: 'space-between', padding: spacing.sm },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.xs,
    paddingRight: spacing.sm,
  },
});
