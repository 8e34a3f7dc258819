import { useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useSelector } from 'react-redux';
import { useServices } from '../../components/hooks/use-services';
import { getPrintedSides } from '../../domain/jobs/job-options';
import { LAMINATE_KINDS } from '../../domain/price-list/price-list';
import { loadFonts } from '../../drawing/document/load-fonts';
import { selectJobOptions } from '../../store/working-job-selectors';
import { selectPiece } from './select-piece';

function useFontSet() {
  const { fonts } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [fontSet, setFontSet] = useState(null);
  useEffect(() => {
    loadFonts(fonts).then(setFontSet, showBoundary);
  }, [fonts, showBoundary]);
  return fontSet;
}

/** Returns the working job's options for createMaterial, or null while its files load. */
export function usePieceMaterial({ front, back, frontStatus, backStatus }) {
  const fontSet = useFontSet();
  const { foldStyle, trimSize, paper } = useSelector(selectPiece);
  const { colorMode, finishes } = useSelector(selectJobOptions);
  const { isBlackOnly } = colorMode;
  const isTwoSided = getPrintedSides(colorMode).includes('back');
  const laminateKind = LAMINATE_KINDS.find(kind =>
    finishes.some(finish => finish.kind === kind),
  );
  const print = useMemo(
    () =>
      [frontStatus, backStatus].includes('loading')
        ? null
        : {
            front,
            back,
            isSample: frontStatus !== 'ready',
            isTwoSided,
            isBlackOnly,
            laminateKind,
          },
    [
      front,
      back,
      frontStatus,
      backStatus,
      isTwoSided,
      isBlackOnly,
      laminateKind,
    ],
  );
  return useMemo(
    () =>
      print &&
      fontSet && { piece: { foldStyle, trimSize, paper }, print, fontSet },
    [foldStyle, trimSize, paper, print, fontSet],
  );
}
