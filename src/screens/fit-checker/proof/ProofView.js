import { useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { useServices } from '../../../components/hooks/use-services';
import { getProofGeometry } from '../../../domain/preflight/proof-geometry';
import { getProofGuides } from '../../../domain/preflight/proof-guides';
import { selectWorkingJob } from '../../../store/working-job-selectors';
import { fitCheckerStrings } from '../../../strings/fit-checker';
import { FOOTER_HEIGHT, ProofFooter } from './ProofFooter';
import { ProofGuides } from './ProofGuides';
import { ProofSheet } from './ProofSheet';
import { useProofCamera } from './use-proof-camera';

/**
 * The design of `fit`, or a blank sheet, under its guides. Rects are in
 * getProofGeometry's millimetres. `ref` receives `{ zoomToRect(rect) }`, and
 * `children` are centred over the sheet.
 */
export function ProofView({ fit, size, highlightRects, children, ref }) {
  const { files } = useServices();
  const foldStyle = useSelector(state => selectWorkingJob(state).foldStyle);
  const [isTrimmed, setIsTrimmed] = useState(false);
  const { bleedRect, trimRect } = getProofGeometry(fit);
  const { guides, bleedArea } = getProofGuides(fit, foldStyle);
  const { gesture, transform, zoomToRect } = useProofCamera({
    width: size.width,
    height: size.height - FOOTER_HEIGHT,
    sheetWidth: bleedRect.width,
    sheetHeight: bleedRect.height,
  });

  useImperativeHandle(ref, () => ({
    zoomToRect(rect) {
      setIsTrimmed(false);
      zoomToRect(rect);
    },
  }));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={
            isTrimmed
              ? fitCheckerStrings.describeTrimmedProof(fit)
              : fitCheckerStrings.describeProof(fit)
          }
          style={styles.view}
          testID="proof-view"
        >
          <ProofSheet
            imageUrl={fit.design && files.getDocumentUrl(fit.design.previewUri)}
            bleedRect={bleedRect}
            visibleRect={isTrimmed ? trimRect : bleedRect}
            transform={transform}
          />
          {!isTrimmed && (
            <ProofGuides
              guides={guides}
              bleedArea={bleedArea}
              highlightRects={highlightRects}
              transform={transform}
            />
          )}
        </View>
      </GestureDetector>
      <View style={styles.overlay}>{children}</View>
      <ProofFooter
        guides={guides}
        hasImage={fit.design !== null}
        isTrimmed={isTrimmed}
        onToggleTrimmed={() => setIsTrimmed(!isTrimmed)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: FOOTER_HEIGHT,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
