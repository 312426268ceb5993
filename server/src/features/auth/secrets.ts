import { createHash, randomBytes, randomInt } from 'node:crypto';

import { CODE_LENGTH } from '@tresse/contract/auth/schemas';

/** 256 bits. */
export const newToken = (): string => randomBytes(32).toString('base64url');

export const newCode = (): string =>
  String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

/** What is stored in a secret's place. */
export const hashOf = (secret: string): Buffer => createHash('sha256').update(secret).digest();
