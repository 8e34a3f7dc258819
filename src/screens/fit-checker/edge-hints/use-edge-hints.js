import { useEffect, useReducer } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '../../../components/hooks/use-services';
import { runInChunks } from '../../../domain/edge-hints/run-in-chunks';
import { decodeStoredImage } from '../../../drawing/decode-stored-image';
import { analyzeEdges } from '../../../drawing/edge-hints/analyze-edges';

const NO_FINDINGS = { hints: [], uncertainEdges: [], reason: null };
const NO_DESIGN = { ...NO_FINDINGS, status: 'none' };
const CHECKING = { ...NO_FINDINGS, status: 'checking' };
const UNREADABLE = { reason: 'unreadable' };

// Results outlive the screen, for as long as the service that holds the files.
const cachesByImageService = new WeakMap();

function getCache(imageService) {
  if (!cachesByImageService.has(imageService)) {
    cachesByImageService.set(imageService, new Map());
  }
  return cachesByImageService.get(imageService);
}

function getCacheKey({ design, trimSize, settings }) {
  return [
    design.previewUri,
    trimSize.widthMm,
    trimSize.heightMm,
    settings.bleedMm,
    settings.safeMm,
  ].join();
}

function getStatus({ hints, uncertainEdges, reason }) {
  if (hints.length > 0) {
    return 'found';
  }
  return reason || uncertainEdges.length > 0 ? 'cannot-tell' : 'clear';
}

/** Resolves to the findings, which are null if `signal` is aborted. */
async function analyzePreview(imageService, inputs, signal) {
  const image = await decodeStoredImage(imageService, inputs.design.previewUri);
  if (!image) {
    return UNREADABLE;
  }
  try {
    return await runInChunks(analyzeEdges(image, inputs), signal);
  } catch {
    return UNREADABLE;
  } finally {
    image.dispose();
  }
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
  const { images } = useServices();
  const [, forceUpdate] = useReducer(count => count + 1, 0);
  const cache = getCache(images);
  const inputs = { design, trimSize, settings };
  const key = design ? getCacheKey(inputs) : null;
  const result = design ? cache.get(key) ?? CHECKING : NO_DESIGN;

  const updateResult = useLatestCallback(async signal => {
    const findings = await analyzePreview(images, inputs, signal);
    if (!signal.aborted) {
      const fields = { ...NO_FINDINGS, ...findings };
      cache.set(key, { ...fields, status: getStatus(fields) });
      forceUpdate();
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    if (result === CHECKING) {
      updateResult(controller.signal);
    }
    return () => controller.abort();
  }, [key, result, updateResult]);

  return result;
}
