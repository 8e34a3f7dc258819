import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { formatPngFileName } from '../../domain/format/format-file-name';
import { renderDocument } from '../../drawing/document/render-document';
import { showMessage } from '../../store/session-slice';
import { documentStrings } from '../../strings/document';
import { useServices } from './use-services';

/**
 * Returns `{ isSharing, shareDocument }`. `shareDocument({ title, createBlocks })`
 * renders the blocks that `createBlocks()` returns or resolves to, and offers the
 * PNG, named after `title`, through the share sheet. It reports its own failure.
 */
export function useDocumentShare() {
  const dispatch = useDispatch();
  const { fonts, share } = useServices();
  const [isSharing, setIsSharing] = useState(false);
  // A second tap can arrive before `isSharing` has rendered.
  const isSharingRef = useRef(false);

  async function shareDocument({ title, createBlocks }) {
    if (isSharingRef.current) {
      return;
    }
    isSharingRef.current = true;
    setIsSharing(true);
    try {
      // Drawing blocks the JavaScript thread, so the busy state gets a frame first.
      await new Promise(resolve => requestAnimationFrame(resolve));
      const { base64 } = await renderDocument(fonts, await createBlocks());
      await share.sharePng({ fileName: formatPngFileName(title), base64 });
    } catch {
      dispatch(showMessage(documentStrings.couldNotShare));
    } finally {
      isSharingRef.current = false;
      setIsSharing(false);
    }
  }

  return { isSharing, shareDocument };
}
