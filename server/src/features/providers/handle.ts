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
  const name = slug(displayName, 30) || 'styliste';
  if (name.length >= 3) yield name;
  const stem = slug(name, 20);
  if (slug(town, 30)) yield slug(`${stem}-${town}`, 30);
  for (let digits = 2; digits <= 9; digits++) yield `${stem}-${randomInt(10 ** digits)}`;
}

/** Cut between two words where it can be: half a surname reads as a misspelling. */
function slug(words: string, maxLength: number): string {
  const whole = foldText(words)
    .replace(/['’]/g, '')
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');
  const lastBreak = `${whole}-`.lastIndexOf('-', maxLength);
  return whole.slice(0, lastBreak >= 3 ? lastBreak : maxLength);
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
