import { useEffect, useState } from 'react';
import { useServices } from '../../components/hooks/use-services';
import { renderDocument } from '../../drawing/document/render-document';

/**
 * Renders `blocks` whenever they change, and returns `{ png, hasFailed,
 * retryRender }`. `png` is the latest result of renderDocument, or null.
 */
export function useDocumentImage(blocks) {
  const { fonts } = useServices();
  const [png, setPng] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!blocks || hasFailed) {
      return undefined;
    }
    let isCurrent = true;
    // Drawing blocks the JavaScript thread, so a changed control gets a frame first.
    const frameId = requestAnimationFrame(() =>
      renderDocument(fonts, blocks).then(
        result => isCurrent && setPng(result),
        () => isCurrent && setHasFailed(true),
      ),
    );
    return () => {
      isCurrent = false;
      cancelAnimationFrame(frameId);
    };
  }, [blocks, fonts, hasFailed]);

  function retryRender() {
    setPng(null);
    setHasFailed(false);
  }

  return { png, hasFailed, retryRender };
}
