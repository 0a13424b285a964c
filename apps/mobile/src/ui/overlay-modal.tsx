import type { ReactNode } from 'react';
import { Modal } from 'react-native';

interface OverlayModalProps {
  label: string;
  visible: boolean;
  'aria-hidden'?: boolean;
  /** Called on Escape and on Android's back button. */
  onClose: () => void;
  onDismiss?: () => void;
  children: ReactNode;
}

/** A transparent edge-to-edge modal. In a browser it is a named dialog that traps focus. */
export function OverlayModal({ label, onClose, ...modalProps }: OverlayModalProps) {
  return (
    <Modal
      {...modalProps}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    />
  );
}
