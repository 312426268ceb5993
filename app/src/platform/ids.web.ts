/** A version 4 UUID. Browsers withhold `randomUUID` from plain http, such as a local network's. */
export function newId(): string {
  const digits = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (kind, index: number) => {
    const digit = (digits[index] ?? 0) % 16;
    return (kind === 'x' ? digit : 8 + (digit % 4)).toString(16);
  });
}
