import { useDesignAnalysis } from '../../../components/hooks/use-design-analysis';
import { runInChunks } from '../../../domain/edge-hints/run-in-chunks';
import { analyzeStoredImage } from '../../../drawing/decode-stored-image';
import { analyzeEdges } from '../../../drawing/edge-hints/analyze-edges';

const NO_FINDINGS = { hints: [], uncertainEdges: [], reason: null };
const RESULTS_BY_ANALYSIS_STATUS = {
  none: { ...NO_FINDINGS, status: 'none' },
  loading: { ...NO_FINDINGS, status: 'checking' },
  unreadable: { ...NO_FINDINGS, status: 'cannot-tell', reason: 'unreadable' },
};

function getStatus({ hints, uncertainEdges, reason }) {
  if (hints.length > 0) {
    return 'found';
  }
  return reason || uncertainEdges.length > 0 ? 'cannot-tell' : 'clear';
}

function analyzePreview(imageService, inputs, signal) {
  return analyzeStoredImage(imageService, inputs.design.previewUri, image =>
    runInChunks(analyzeEdges(image, inputs), signal),
  );
}

/**
 * Analyses the edges of `design`, which may be null, once per design and
 * geometry. Returns `{ status, hints, uncertainEdges, reason }`:
 * - `status` is 'none', 'checking', 'clear', 'found' or 'cannot-tell'.
 * - `hints` and `uncertainEdges` are as findEdgeHints returns them.
 * - `reason` is 'unreadable' or a reason of getRasterLayout when no edge could
 *   be analysed, and null otherwise.
 */
export function useEdgeHints({ design, trimSize, settings }) {
  const { status, result } = useDesignAnalysis('edges', analyzePreview, {
    design,
    trimSize,
    settings,
  });
  if (status !== 'ready') {
    return RESULTS_BY_ANALYSIS_STATUS[status];
  }
  const findings = { ...NO_FINDINGS, ...result };
  return { ...findings, status: getStatus(findings) };
}
