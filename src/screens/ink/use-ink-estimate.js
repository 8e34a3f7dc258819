import { useSelector } from 'react-redux';
import { useDesignAnalysis } from '../../components/hooks/use-design-analysis';
import { getTrimCrop } from '../../domain/preflight/proof-geometry';
import { estimateDesignInk } from '../../drawing/ink/estimate-design-ink';
import { selectSettings } from '../../store/data-slice';
import {
  selectJobOptions,
  selectTrimSize,
} from '../../store/working-job-selectors';

/**
 * Estimates the ink of `design` within the working job's trim, in its colour mode.
 * Returns `{ status, estimate }`, with a `status` of useDesignAnalysis.
 */
export function useInkEstimate(design) {
  const { isBlackOnly } = useSelector(selectJobOptions).colorMode;
  const trimSize = useSelector(selectTrimSize);
  const settings = useSelector(selectSettings);

  function estimateTrimmedInk(imageService, inputs) {
    const { previewUri } = inputs.design;
    const crop = getTrimCrop(inputs);
    return estimateDesignInk(imageService, previewUri, crop, isBlackOnly);
  }

  const { status, result } = useDesignAnalysis(
    isBlackOnly ? 'black-ink' : 'process-inks',
    estimateTrimmedInk,
    { design, trimSize, settings },
  );
  return { status, estimate: result };
}
