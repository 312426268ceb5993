import { randomInt } from 'node:crypto';

import type { OwnProvider } from '@tresse/contract/providers/schemas';
import pg from 'pg';

import type { Answer } from '../../platform/http/route';
import { invalidField } from '../../platform/refusal';
import type { Call } from '../../platform/scope';
import { foldText } from '../places/keys';
import { readOwnProvider } from './own-profile';

/** Her name, then her name and town, then her name and ever longer numbers. */
export function* handlesFor(displayName: string, town: string): Generator<string> {
  const name = slug(displayName, 20) || 'styliste';
  if (name.length >= 3) yield name;
  if (slug(town, 30)) yield slug(`${name}-${town}`, 30);
  for (let digits = 2; digits <= 9; digits++) yield `${name}-${randomInt(10 ** digits)}`;
}

function slug(words: string, maxLength: number): string {
  return foldText(words)
    .replace(/['’]/g, '')
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, maxLength)
    .replace(/^-|-$/g, '');
}

export async function saveHandle(
  call: Call,
  { handle }: { handle: string },
): Promise<Answer<OwnProvider>> {
  try {
    await call.db
      .updateTable('providers')
      .set({ handle })
      .where('userId', '=', call.caller.id)
      .execute();
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.constraint === 'providers_handle_key') {
      throw invalidField('handle', 'duplicate');
    }
    throw error;
  }
  return readOwnProvider(call);
}
