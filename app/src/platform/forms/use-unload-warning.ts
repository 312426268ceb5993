/** A phone gives an app no say in being closed. */
export const useUnloadWarning: (unsaved: boolean) => void = () => undefined;
