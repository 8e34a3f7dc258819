import { useMemo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Canvas } from '@shopify/react-native-skia';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { formatDimensions } from '../../domain/format/format-length';
import { getPrintedSides } from '../../domain/jobs/job-options';
import { getExampleKinds } from '../../domain/material/finish-kinds';
import { getSheetLayout } from '../../domain/material/sheet-layout';
import { MaterialScene } from '../../drawing/material/MaterialScene';
import { selectUnits } from '../../store/data-slice';
import {
  selectJobOptions,
  selectTrimSize,
  selectWorkingJob,
} from '../../store/working-job-selectors';
import { getSideLabels, getSideNoun } from '../../strings/job';
import { materialStrings } from '../../strings/material';
import { PreviewControls } from './PreviewControls';
import { useSheetPose } from './use-sheet-pose';

function describeSide({ artwork, foldStyle, isFlipped }) {
  const { front, back } = getSideLabels(foldStyle);
  if (!isFlipped) {
    return front;
  }
  return artwork.back ? back : materialStrings.describeBlankSide(back);
}

function getCaption({ artwork, finishes, isCloseUp, isFlipped, sideText }) {
  if ([artwork.frontStatus, artwork.backStatus].includes('loading')) {
    return materialStrings.loading;
  }
  if (isFlipped) {
    return sideText;
  }
  const exampleKinds = getExampleKinds(finishes);
  if (exampleKinds.length > 0) {
    return materialStrings.formatExampleCaption(exampleKinds);
  }
  if (isCloseUp) {
    return materialStrings.closeUpHint;
  }
  return artwork.frontStatus === 'ready'
    ? materialStrings.hint
    : materialStrings.sampleHint;
}

export function SheetPreview({ artwork, width, height }) {
  const { paper, finishes, colorMode } = useSelector(selectJobOptions);
  const trimSize = useSelector(selectTrimSize);
  const foldStyle = useSelector(state => selectWorkingJob(state).foldStyle);
  const units = useSelector(selectUnits);
  const layout = useMemo(
    () => getSheetLayout(trimSize, { width, height }),
    [trimSize, width, height],
  );
  const { pose, gesture, isCloseUp, isFlipped, toggleCloseUp, toggleSide } =
    useSheetPose({ layout, paper, finishes });
  const isTwoSided = getPrintedSides(colorMode).includes('back');
  const sideText = describeSide({ artwork, foldStyle, isFlipped });
  const description = materialStrings.describeSheet({
    sideText,
    sizeText: formatDimensions(trimSize, units),
    isCloseUp,
    paper,
    finishes,
  });
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={description}
          style={styles.fill}
        >
          {/* In the default Display P3 canvas, iOS would read the sRGB tint as P3. */}
          <Canvas colorSpace="srgb" style={styles.fill}>
            <MaterialScene
              layout={layout}
              paper={paper}
              finishes={finishes}
              isBlackOnly={colorMode.isBlackOnly}
              artwork={artwork}
              pose={pose}
              pixelRatio={PixelRatio.get()}
            />
          </Canvas>
        </View>
      </GestureDetector>
      <PreviewControls
        caption={getCaption({
          artwork,
          finishes,
          isCloseUp,
          isFlipped,
          sideText,
        })}
        isCloseUp={isCloseUp}
        flipLabel={materialStrings.formatShowSideLabel(
          getSideNoun(foldStyle, isFlipped ? 'front' : 'back'),
        )}
        onZoom={() => toggleCloseUp()}
        onFlip={isTwoSided ? toggleSide : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
