import { useSelector } from 'react-redux';
import { useDocumentShare } from '../../components/hooks/use-document-share';
import { useServices } from '../../components/hooks/use-services';
import { decodeStoredImage } from '../../drawing/decode-stored-image';
import { createReportBlocks } from '../../drawing/report/report-blocks';
import { selectToday } from '../../store/session-slice';
import {
  selectJobName,
  selectJobOptions,
  selectWorkingJob,
} from '../../store/working-job-selectors';
import { fitCheckerStrings } from '../../strings/fit-checker';
import { getSideLabels } from '../../strings/job';

/** Returns `{ isSharing, shareReport }` for the report image of `fit`. */
export function useReportShare(fit) {
  const { images } = useServices();
  const { isSharing, shareDocument } = useDocumentShare();
  const { foldStyle } = useSelector(selectWorkingJob);
  const { colorMode } = useSelector(selectJobOptions);
  const jobName = useSelector(selectJobName);
  const date = useSelector(selectToday);

  async function shareReport() {
    const sideLabel =
      colorMode.sides === 2 ? getSideLabels(foldStyle)[fit.side] : null;
    const { previewUri } = fit.design;
    let image;
    await shareDocument({
      title: fitCheckerStrings.formatReportTitle(jobName, sideLabel),
      async createBlocks() {
        image = await decodeStoredImage(images, previewUri);
        if (!image) {
          throw new Error(`Cannot decode previewUri "${previewUri}"`);
        }
        return createReportBlocks({
          fit,
          image,
          jobName,
          foldStyle,
          sideLabel,
          date,
        });
      },
    });
    image?.dispose();
  }

  return { isSharing, shareReport };
}
