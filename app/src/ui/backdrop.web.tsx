import type { ReactNode } from 'react';

// A Pressable would take the dialog's first focus.
export function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  return <div style={{ position: 'absolute', inset: 0 }} onClick={onPress} />;
}
