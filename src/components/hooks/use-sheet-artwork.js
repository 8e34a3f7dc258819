import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { getTrimCrop } from '../../domain/preflight/proof-geometry';
import { createSampleArtwork } from '../../drawing/artwork/sample-artwork';
import { useImageDisposal } from '../../drawing/use-image-disposal';
import { selectSettings } from '../../store/data-slice';
import {
  selectBackDesign,
  selectFrontDesign,
  selectTrimSize,
} from '../../store/working-job-selectors';
import { useDesignImage } from './use-design-image';

function useDesignArtwork(design, trimSize) {
  const settings = useSelector(selectSettings);
  const { image, status } = useDesignImage(design?.previewUri);
  const artwork = useMemo(
    () => image && { image, crop: getTrimCrop({ design, trimSize, settings }) },
    [image, design, trimSize, settings],
  );
  return { artwork, status };
}

/**
 * Returns what the working job prints: `{ front, back, frontStatus, backStatus }`.
 * A side is `{ image, crop }` (an SkImage and the fractions of getTrimCrop), or
 * null while it is blank or loading. The statuses are those of useDesignImage.
 * The front is the sample artwork when its status is 'none' or 'missing'.
 */
export function useSheetArtwork() {
  const trimSize = useSelector(selectTrimSize);
  const front = useDesignArtwork(useSelector(selectFrontDesign), trimSize);
  const back = useDesignArtwork(useSelector(selectBackDesign), trimSize);
  const isSample = front.status === 'none' || front.status === 'missing';
  const sampleArtwork = useMemo(
    () => (isSample ? createSampleArtwork(trimSize) : null),
    [isSample, trimSize],
  );
  useImageDisposal(sampleArtwork?.image);
  return {
    front: sampleArtwork ?? front.artwork,
    back: back.artwork,
    frontStatus: front.status,
    backStatus: back.status,
  };
}
