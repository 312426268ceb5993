import { Refusal } from '../../../platform/refusal';
import type { Person } from './person';
import { readPeople } from './read-file';

export interface Task {
  bytes: Uint8Array;
  countryCode: string;
}

/** An error loses its class on the way out of a thread, so a refusal travels as data. */
export type Outcome = { people: Person[] } | Pick<Refusal, 'code' | 'details'>;

export default function read({ bytes, countryCode }: Task): Outcome {
  try {
    return {
      people: readPeople(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), countryCode),
    };
  } catch (error) {
    if (error instanceof Refusal) return { code: error.code, details: error.details };
    throw error;
  }
}
