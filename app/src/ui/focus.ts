/** A ref that moves the keyboard's focus to a pane as it opens. Only browsers need it. */
export const focusOnOpen: ((pane: unknown) => void) | undefined = undefined;
