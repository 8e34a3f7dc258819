import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useDesignImage } from '../../components/hooks/use-design-image';
import { getCreaseLines } from '../../domain/folding/crease-lines';
import { getTrimCrop } from '../../domain/preflight/proof-geometry';
import { createQuoteBlocks } from '../../drawing/quote/quote-blocks';
import { selectPriceList, selectSettings } from '../../store/data-slice';
import { selectToday } from '../../store/session-slice';
import {
  selectFrontDesign,
  selectJobOptions,
  selectTrimSize,
  selectWorkingJob,
} from '../../store/working-job-selectors';
import { getQuoteContent } from './quote-content';

/** Returns the sheet that the thumbnail shows, or null while its design loads. */
function useThumbnailSheet() {
  const { foldStyle } = useSelector(selectWorkingJob);
  const { paper, colorMode } = useSelector(selectJobOptions);
  const trimSize = useSelector(selectTrimSize);
  const settings = useSelector(selectSettings);
  const design = useSelector(selectFrontDesign);
  const { image, status } = useDesignImage(design?.thumbnailUri);
  const sheet = useMemo(
    () => ({
      trimSize,
      tint: paper.tint,
      isBlackOnly: colorMode.isBlackOnly,
      creaseLines: getCreaseLines({ foldStyle, trimSize, side: 'front' }),
      artwork: image && {
        image,
        crop: getTrimCrop({ design, trimSize, settings }),
      },
    }),
    [colorMode, design, foldStyle, image, paper, settings, trimSize],
  );
  return status === 'loading' ? null : sheet;
}

/**
 * Returns the working job's quote as `{ content, blocks }`. `blocks` is null while
 * the design loads. `extras` is `{ hasBreakdown, hasOtherQuantities }`.
 */
export function useQuote(extras) {
  const job = useSelector(selectWorkingJob);
  const priceList = useSelector(selectPriceList);
  const settings = useSelector(selectSettings);
  const today = useSelector(selectToday);
  const sheet = useThumbnailSheet();
  return useMemo(() => {
    const content = getQuoteContent(
      { job, priceList, settings, today },
      extras,
    );
    return { content, blocks: sheet && createQuoteBlocks(content, sheet) };
  }, [extras, job, priceList, settings, sheet, today]);
}
