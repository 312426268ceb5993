/**
 * Where files are kept. A key is made by the server, as `folder/name`, from lower-case letters,
 * digits, dots and hyphens.
 */
export interface Storage {
  /** All or nothing, and durable once it resolves. */
  write(key: string, bytes: Uint8Array): Promise<void>;
  /** Null when nothing has this key. */
  read(key: string): Promise<Buffer | null>;
  /** Succeeds too when nothing has this key. */
  remove(key: string): Promise<void>;
  keys(): AsyncIterable<string>;
}
