/** As a stream, because Node 20's shortcut for whole texts reads Windows-1252 as Latin-1. */
export const decode = (bytes: Uint8Array, encoding: string): string =>
  new TextDecoder(encoding).decode(bytes, { stream: true });
