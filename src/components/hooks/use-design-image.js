import { useEffect, useState } from 'react';
import { decodeStoredImage } from '../../drawing/decode-stored-image';
import { useImageDisposal } from '../../drawing/use-image-disposal';
import { useServices } from './use-services';

/**
 * Decodes a design's `previewUri` or `thumbnailUri` for Skia. Returns
 * `{ image, status }`, where `status` is 'none' (no `uri`), 'loading', 'ready' or
 * 'missing' and `image` is null unless ready. The hook disposes of the image.
 */
export function useDesignImage(uri) {
  const { images } = useServices();
  const [result, setResult] = useState(null);
  useImageDisposal(result?.image);

  useEffect(() => {
    let isCurrent = true;
    if (uri) {
      decodeStoredImage(images, uri).then(image => {
        if (isCurrent) {
          setResult({ uri, image });
        } else {
          image?.dispose();
        }
      });
    }
    return () => {
      isCurrent = false;
    };
  }, [images, uri]);

  if (!uri || result?.uri !== uri) {
    return { image: null, status: uri ? 'loading' : 'none' };
  }
  return { image: result.image, status: result.image ? 'ready' : 'missing' };
}
