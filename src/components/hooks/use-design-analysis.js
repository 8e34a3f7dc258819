import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useServices } from './use-services';

// Results outlive the screen, for as long as the service that holds the files.
const cachesByImageService = new WeakMap();

function getCache(imageService) {
  if (!cachesByImageService.has(imageService)) {
    cachesByImageService.set(imageService, new Map());
  }
  return cachesByImageService.get(imageService);
}

function getCacheKey(analysisName, { design, trimSize, settings }) {
  return [
    analysisName,
    design.previewUri,
    trimSize.widthMm,
    trimSize.heightMm,
    settings.bleedMm,
    settings.safeMm,
  ].join();
}

/**
 * Runs `analyzeDesign(imageService, inputs, signal)` once per design and geometry.
 * It resolves to a result, or to null if the design is unreadable.
 *
 * @param {object} inputs `{ design, trimSize, settings }`; `design` can be null
 * @returns `{ status, result }`, where `status` is 'none' (no design), 'loading',
 *   'unreadable' or 'ready', and only 'ready' has a `result`
 */
export function useDesignAnalysis(analysisName, analyzeDesign, inputs) {
  const { images } = useServices();
  const [finishedKey, setFinishedKey] = useState(null);
  const cache = getCache(images);
  const key = inputs.design && getCacheKey(analysisName, inputs);

  const runAnalysis = useLatestCallback(async signal => {
    const result = await analyzeDesign(images, inputs, signal);
    if (result) {
      cache.set(key, result);
    }
    if (!signal.aborted) {
      setFinishedKey(key);
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    if (key && !cache.has(key)) {
      setFinishedKey(null);
      runAnalysis(controller.signal);
    }
    return () => controller.abort();
  }, [cache, key, runAnalysis]);

  if (!key) {
    return { status: 'none' };
  }
  if (cache.has(key)) {
    return { status: 'ready', result: cache.get(key) };
  }
  return { status: finishedKey === key ? 'unreadable' : 'loading' };
}
