import { useSelector } from 'react-redux';
import { useDesignAnalysis } from '../../components/hooks/use-design-analysis';
import { getTrimCrop } from '../../domain/preflight/proof-geometry';
import { estimateDesignInk } from '../../drawing/ink/estimate-design-ink';
import { selectSettings } from '../../store/data-slice';
import { selectTrimSize } from '../../store/working-job-selectors';

function estimateTrimmedInk(imageService, inputs) {
  const { previewUri } = inputs.design;
  return estimateDesignInk(imageService, previewUri, getTrimCrop(inputs));
}

/**
 * Estimates the ink of `design` within the working job's trim. Returns
 * `{ status, estimate }`, with a `status` of useDesignAnalysis.
 */
export function useInkEstimate(design) {
  const { status, result } = useDesignAnalysis('ink', estimateTrimmedInk, {
    design,
    trimSize: useSelector(selectTrimSize),
    settings: useSelector(selectSettings),
  });
  return { status, estimate: result };
}
