import type { ReactNode } from 'react';

/** A phone has every screen's code already, so nothing waits under one. */
export function ScreenGround({ children }: { children: ReactNode }): ReactNode {
  return children;
}
