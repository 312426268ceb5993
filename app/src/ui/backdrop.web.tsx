import type { ReactNode } from 'react';

import { useMeantPress } from './double-tap';

// A Pressable would take the dialog's first focus.
export function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  const { onTouchStart, onPress: onClick } = useMeantPress(onPress);
  return (
    <div style={{ position: 'absolute', inset: 0 }} onTouchStart={onTouchStart} onClick={onClick} />
  );
}
