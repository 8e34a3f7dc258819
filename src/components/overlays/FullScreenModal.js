import { Modal } from 'react-native';

/** A transparent Modal that also covers the system bars. */
export function FullScreenModal({ label, onRequestClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
