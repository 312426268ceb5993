import { useFocusEffect } from 'expo-router';
import { type Ref, useCallback, useEffect, useRef, useState } from 'react';

import { rescueFocusIn } from './rescue-focus.web';

export function focusOnOpen(pane: HTMLElement | null): void {
  // On a page that has only just loaded, it would be framed for someone who has touched nothing.
  if (navigator.userActivation?.hasBeenActive === false) return;
  pane?.focus({ preventScroll: true });
}

/**
 * The control that leads to another screen is hidden with its own, and the focus is lost with it.
 * It goes to the new heading, which a screen reader then says, and on the way back to that control.
 */
export function useScreenFocus(title: string): Ref<HTMLElement> {
  const screen = useRef<HTMLElement>(null);
  const lastUsed = useRef<HTMLElement>(null);
  // A tab that is left stays on the page, behind the next, where the keyboard would still reach it.
  useFocusEffect(
    useCallback(() => {
      const main = screen.current;
      if (!main) return undefined;
      main.inert = false;
      const stopRescuing = rescueFocusIn(main);
      return () => {
        stopRescuing();
        main.inert = true;
      };
    }, []),
  );
  useFocusEffect(
    useCallback(() => {
      const main = screen.current;
      if (!main || !title) return undefined;
      if (document.activeElement?.matches('body, [aria-hidden=true] *')) {
        const heading = main.querySelector('h1');
        heading?.setAttribute('tabindex', '-1');
        focusOnOpen(lastUsed.current?.isConnected ? lastUsed.current : heading);
      }
      // Not a field, which would bring up a phone's keyboard.
      const remember = () => (lastUsed.current = main.querySelector(':is(a, button):focus'));
      main.addEventListener('focusin', remember);
      return () => main.removeEventListener('focusin', remember);
    }, [title]),
  );
  return screen;
}

export function useReturnFocus(): void {
  // Read while rendering, since a field with `autoFocus` has taken it before any effect runs.
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(
    () => () => {
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    },
    [opener],
  );
}

/** `Root` gives the focus another colour inside it. */
export const onDarkGround = { dataSet: { ground: 'dark' } };
