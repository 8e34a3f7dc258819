import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import isEqual from 'fast-deep-equal';
import { useServices } from '../../components/hooks/use-services';
import { getTrimCrop } from '../../domain/preflight/proof-geometry';
import { estimateDesignInk } from '../../drawing/ink/estimate-design-ink';
import { selectSettings } from '../../store/data-slice';
import { selectTrimSize } from '../../store/working-job-selectors';

// Each design's `{ crop, estimate }` results. They outlive the screen and are
// released with the design's record.
const resultsByDesign = new WeakMap();

function getCachedEstimate(design, crop) {
  const results = resultsByDesign.get(design);
  return results?.find(result => isEqual(result.crop, crop))?.estimate;
}

function cacheEstimate(design, crop, estimate) {
  const results = resultsByDesign.get(design) ?? [];
  resultsByDesign.set(design, [...results, { crop, estimate }]);
}

function selectTrimCrop(state, design) {
  return getTrimCrop({
    design,
    trimSize: selectTrimSize(state),
    settings: selectSettings(state),
  });
}

/**
 * Estimates the ink of `design` within the working job's trim, once per design
 * and trim. Returns `{ status, estimate }`, where `status` is 'none' (no
 * `design`), 'loading', 'unreadable' or 'ready', and only 'ready' has `estimate`.
 */
export function useInkEstimate(design) {
  const { images } = useServices();
  const crop = useSelector(
    state => design && selectTrimCrop(state, design),
    isEqual,
  );
  const [finishedRequest, setFinishedRequest] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    if (design && !getCachedEstimate(design, crop)) {
      estimateDesignInk(images, design.previewUri, crop).then(estimate => {
        if (estimate) {
          cacheEstimate(design, crop, estimate);
        }
        if (isCurrent) {
          setFinishedRequest({ design, crop });
        }
      });
    }
    return () => {
      isCurrent = false;
    };
  }, [crop, design, images]);

  if (!design) {
    return { status: 'none' };
  }
  const estimate = getCachedEstimate(design, crop);
  if (estimate) {
    return { status: 'ready', estimate };
  }
  const isFinished =
    finishedRequest?.design === design && finishedRequest.crop === crop;
  return { status: isFinished ? 'unreadable' : 'loading' };
}
