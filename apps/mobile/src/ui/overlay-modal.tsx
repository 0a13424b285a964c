import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useBrowserBack } from './use-browser-back';

interface OverlayModalProps {
  label: string;
  visible: boolean;
  'aria-hidden'?: boolean;
  /** The modal is a whole route, which the browser's back button leaves by itself. */
  isRoute?: boolean;
  /** Called on Escape, and on Android's and the browser's back button. */
  onClose: () => void;
  onDismiss?: () => void;
  children: ReactNode;
}

/** A transparent edge-to-edge modal. In a browser it is a named dialog that traps focus. */
export function OverlayModal({ label, isRoute, onClose, ...modalProps }: OverlayModalProps) {
  useBrowserBack('layer', modalProps.visible && !isRoute, onClose);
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
