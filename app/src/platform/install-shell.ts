/** A phone app carries its own code. */
export const installShell: () => void = () => undefined;
