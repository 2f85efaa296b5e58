import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface ScreenModalProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A clear layer over the whole screen, which holds the focus and answers Escape and Back. */
export function ScreenModal({ title, onClose, children }: ScreenModalProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
