import { useEffect } from 'react';

/**
 * Disposes of `image`, an SkImage or null, when it is replaced or the component
 * unmounts. It waits a frame, for the draws that are already queued.
 */
export function useImageDisposal(image) {
  useEffect(() => {
    if (!image) {
      return undefined;
    }
    return () => requestAnimationFrame(() => image.dispose());
  }, [image]);
}
