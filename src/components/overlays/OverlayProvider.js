import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { selectMessage } from '../../store/session-slice';
import { commonStrings } from '../../strings/common';
import { useAnnouncement } from '../hooks/use-announcement';
import { Dialog } from './Dialog';
import { FullScreenModal } from './FullScreenModal';
import { MessageSnackbar } from './MessageSnackbar';

const OverlayActionsContext = createContext(null);
const OpenDialogContext = createContext(null);

function createOverlayActions(setDialog, setSheetCount) {
  /** Resolves to the `value` of the chosen action, or null if dismissed. */
  function showDialog(content) {
    Keyboard.dismiss();
    return new Promise(resolve => {
      function onChoose(value) {
        // Outside the press event, React batches this with a dialog that follows.
        // They then share a Modal: iOS cannot present one while it dismisses another.
        setTimeout(() => {
          setDialog(null);
          resolve(value);
        });
      }
      setDialog({ ...content, onChoose });
    });
  }

  /** Resolves to whether the user chose `actionLabel`. */
  async function confirmAction({
    actionLabel,
    cancelLabel = commonStrings.cancel,
    variant = 'destructive',
    ...content
  }) {
    const actions = [
      { value: 'confirm', label: actionLabel, variant },
      { value: null, label: cancelLabel, variant: 'link' },
    ];
    return (await showDialog({ ...content, actions })) === 'confirm';
  }

  return { showDialog, confirmAction, setSheetCount };
}

/**
 * Hosts the app's one dialog and one snackbar. iOS shows one sibling Modal at a
 * time, so an open BottomSheet draws both inside its own Modal instead.
 */
export function OverlayProvider({ children }) {
  const [dialog, setDialog] = useState(null);
  const [sheetCount, setSheetCount] = useState(0);
  const actions = useMemo(
    () => createOverlayActions(setDialog, setSheetCount),
    [],
  );
  // Announced here, because the snackbar remounts when a sheet opens or closes.
  const message = useSelector(selectMessage);
  useAnnouncement(message?.text, message);
  return (
    <OverlayActionsContext value={actions}>
      <OpenDialogContext value={dialog}>{children}</OpenDialogContext>
      {sheetCount === 0 && <MessageSnackbar />}
      {sheetCount === 0 && dialog && (
        <FullScreenModal
          label={dialog.title}
          onRequestClose={() => dialog.onChoose(null)}
        >
          <Dialog {...dialog} />
        </FullScreenModal>
      )}
    </OverlayActionsContext>
  );
}

/** Returns `{ showDialog, confirmAction }`. */
export function useDialog() {
  return useContext(OverlayActionsContext);
}

/** Makes the calling sheet the host of the overlays, and returns the open dialog. */
export function useHostedDialog() {
  const { setSheetCount } = useContext(OverlayActionsContext);
  useEffect(() => {
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, [setSheetCount]);
  return useContext(OpenDialogContext);
}
