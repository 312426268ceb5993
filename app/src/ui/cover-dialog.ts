/** Phones hide a covered modal from screen readers by themselves. */
export const useCoverDialog: () => void = () => undefined;
