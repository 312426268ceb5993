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
  const next = members.at((members.indexOf(control) + step) % members.length);
  next?.focus();
  // In a dialog a choice often closes it, so there it waits for the space bar.
  if (next?.role === 'radio' && !group.closest('[role=dialog]')) next.click();
}

/** In a row that scrolls sideways, a browser leaves a half-hidden choice where it is. */
function onFocus({ currentTarget: control }: FocusEvent<HTMLElement>) {
  if (control.matches(':focus-visible')) control.scrollIntoView({ block: 'nearest' });
}

/** react-native-web gives the space bar to buttons only, and the arrows to nothing. */
export const keyHandlers = (role: Role | undefined): object =>
  CHOICES.includes(role) ? { onKeyDown, onFocus } : {};

const DAYS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -7, ArrowRight: 1, ArrowDown: 7 };

export const monthKeys = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const step = DAYS[event.key];
    if (!step) return;
    event.preventDefault();
    const days = [...event.currentTarget.querySelectorAll('button')];
    let at = days.indexOf(event.target as HTMLButtonElement) + step;
    while (days[at]?.disabled) at += Math.sign(step);
    days[at]?.focus();
  },
};

/** Enter puts a touch screen's keyboard away. With a real one, it would only lose her place. */
export const fieldKeys = matchMedia('(pointer: coarse)').matches ? {} : { blurOnSubmit: false };
