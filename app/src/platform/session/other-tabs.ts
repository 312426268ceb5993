/** A phone runs one copy of the app, so nothing else writes to its storage. */
export const onWriteElsewhere: (key: string, listener: () => void) => () => void = () => () =>
  undefined;
