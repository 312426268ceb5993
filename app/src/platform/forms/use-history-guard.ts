/** Phones have no history of their own: their navigator asks. */
export const useHistoryGuard: (unsaved: boolean, ask: (leave: () => void) => void) => void = () =>
  undefined;
