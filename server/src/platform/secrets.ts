import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';

/** 256 bits. */
export const newToken = (): string => randomBytes(32).toString('base64url');

/** What is stored in a secret's place. */
export const hashOf = (secret: string): Buffer => createHash('sha256').update(secret).digest();

/** Takes the same time wherever the two differ. */
export const matchesHash = (secret: string, hash: Buffer): boolean =>
  timingSafeEqual(hashOf(secret), hash);
