import { useDialog } from '../../components/overlays/OverlayProvider';
import { commonStrings } from '../../strings/common';
import { priceListStrings } from '../../strings/price-list';

/** Returns a function that calls `onClose`, asking first if the form `hasChanges`. */
export function useDiscardConfirmation({ hasChanges, onClose }) {
  const { confirmAction } = useDialog();
  return async () => {
    const isClosable =
      !hasChanges ||
      (await confirmAction({
        title: priceListStrings.discardOptionTitle,
        actionLabel: commonStrings.discard,
        cancelLabel: commonStrings.keepEditing,
      }));
    if (isClosable) {
      onClose();
    }
  };
}
