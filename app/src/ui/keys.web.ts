import type { FocusEvent, KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const CHOICES: (Role | undefined)[] = ['radio', 'checkbox', 'switch', 'tab'];
const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

function onKeyDown(event: KeyboardEvent<HTMLElement>) {
  const control = event.currentTarget;
  if (event.key === ' ') {
    event.preventDefault();
    control.click();
  }
  const step = STEPS[event.key];
  const group = control.closest('[role=radiogroup], [role=tablist]');
  if (!step || !group) return;
  event.preventDefault();
  const members = [...group.querySelectorAll<HTMLElement>('[role=radio], [role=tab]')].filter(
    (member) => member.ariaDisabled !== 'true',
  );
  members.at((members.indexOf(control) + step) % members.length)?.focus();
}

/** In a row that scrolls sideways, a browser leaves a half-hidden choice where it is. */
function onFocus({ currentTarget: control }: FocusEvent<HTMLElement>) {
  if (control.matches(':focus-visible')) control.scrollIntoView({ block: 'nearest' });
}

/** react-native-web gives the space bar to buttons only, and the arrows to nothing. */
export const keyHandlers = (role: Role | undefined): object =>
  CHOICES.includes(role) ? { onKeyDown, onFocus } : {};
