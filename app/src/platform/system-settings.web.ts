/** A page cannot open its browser's settings. */
export const openSettings = null;
