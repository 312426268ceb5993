import { type ReactNode, useMemo } from 'react';

import { ConfirmProvider } from './confirm';
import { type Host, HostContext } from './host';
import { RememberWindowInsets } from './insets';
import { Root } from './root';
import { ToastProvider } from './toast';

export function UiProvider({
  describeError,
  photoSource,
  children,
}: Host & { children: ReactNode }): ReactNode {
  const host = useMemo(() => ({ describeError, photoSource }), [describeError, photoSource]);
  return (
    <HostContext value={host}>
      <Root>
        <RememberWindowInsets>
          <ToastProvider>
            <ConfirmProvider>{children}</ConfirmProvider>
          </ToastProvider>
        </RememberWindowInsets>
      </Root>
    </HostContext>
  );
}
