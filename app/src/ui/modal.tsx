import type { ReactNode } from 'react';
import { Modal as NativeModal } from 'react-native';

import { useCoverDialog } from './cover-dialog';
import { WindowInsets } from './insets';
import { ToastLayer } from './toast';

interface ModalProps {
  label: string;
  /** Called by Escape and Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * Covers the whole window while it is mounted. On iOS a second one must be inside the first, and
 * be closed before it: closing both at once leaves the first on screen, dead.
 */
export function Modal({ label, onClose, children }: ModalProps): ReactNode {
  useCoverDialog();
  return (
    <NativeModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // Otherwise an iPhone held sideways turns upright.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <WindowInsets>
        {children}
        <ToastLayer />
      </WindowInsets>
    </NativeModal>
  );
}
