import { useEffect } from 'react';

// A Canvas renders its children, and a document is drawn, some frames after their
// screen has rendered. Until then they can still use the previous image.
const DISPOSAL_DELAY_MS = 1000;

/** Disposes of `image`, an SkImage or null, after it is replaced or the component unmounts. */
export function useImageDisposal(image) {
  useEffect(() => {
    if (!image) {
      return undefined;
    }
    return () => setTimeout(() => image.dispose(), DISPOSAL_DELAY_MS);
  }, [image]);
}
