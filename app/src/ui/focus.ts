import type { Ref } from 'react';
import type { View } from 'react-native';

/** A ref that moves the keyboard's focus to a pane as it opens. Only browsers need it. */
export const focusOnOpen: ((pane: unknown) => void) | undefined = undefined;

/** A ref for a screen, which can have the focus only while in view. Phones see to that by themselves. */
export const useScreenFocus: (title: string) => Ref<View> = () => null;

/** For what takes the focus as it opens: gives it back on closing. Only browsers need it. */
export const useReturnFocus = (): void => undefined;

/** For a view that is dark in either theme, so that the focus shows on it. Only browsers need it. */
export const onDarkGround: object = {};
