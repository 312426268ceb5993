import { useIsFocused } from 'expo-router';
import { createContext, type ReactNode, use, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal as NativeModal, Platform, StyleSheet, View } from 'react-native';

import { useCoverDialog } from './cover-dialog';
import { useReturnFocus } from './focus';
import { WindowInsets } from './insets';
import { OutOfBar } from './text';
import { ToastLayer } from './toast';

interface ModalProps {
  label: string;
  /** Called by Escape and Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

type Cover = (content: ReactNode) => void;

/** Draws over the modal that one is in. */
const CoverContext = createContext<Cover | null>(null);

/** Covers the whole window while it is mounted, and steps aside while its screen is behind another. */
export function Modal(props: ModalProps): ReactNode {
  const cover = use(CoverContext);
  if (!useIsFocused()) return null;
  // Told to dismiss a modal that presents another, iOS dismisses only that other. Closing two at
  // once would leave the first on screen, dead, so the second is drawn inside the first.
  if (cover && Platform.OS === 'ios') return <InnerModal {...props} cover={cover} />;
  return <SystemModal {...props} />;
}

function SystemModal({ label, onClose, children }: ModalProps) {
  useCoverDialog();
  useReturnFocus();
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
        <OutOfBar>
          <Coverable>{children}</Coverable>
        </OutOfBar>
      </WindowInsets>
    </NativeModal>
  );
}

/** Its children arrive one commit late. Keep text fields out: iOS would rewrite each keystroke. */
function InnerModal({ label, children, cover }: ModalProps & { cover: Cover }) {
  useLayoutEffect(() => {
    cover(
      <View aria-modal aria-label={label} style={StyleSheet.absoluteFill}>
        <Coverable>{children}</Coverable>
      </View>,
    );
    return () => cover(null);
  }, [cover, label, children]);
  // A system modal would have put the keyboard away.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return null;
}

function Coverable({ children }: { children: ReactNode }) {
  const [above, setAbove] = useState<ReactNode>(null);
  return (
    <>
      <CoverContext value={setAbove}>{children}</CoverContext>
      <ToastLayer />
      {above}
    </>
  );
}
