import type { Role } from 'react-native';

/** A phone's own accessibility layer works the controls from a keyboard. */
export const keyHandlers: (role: Role | undefined) => object = () => ({});

/** For the box around a month's days. */
export const monthKeys: object = {};

/** For a text field. */
export const fieldKeys: object = {};
