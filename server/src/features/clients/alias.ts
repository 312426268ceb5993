import { showPhone } from './phones';

interface Known {
  name: string;
  phone?: string | null;
  email?: string | null;
}

/** The line that a merge leaves in the notes, by which an import knows that person again. */
export function aliasOf({ name, phone, email }: Known, countryCode: string): string {
  return [name, phone ? showPhone(phone, countryCode) : email].filter(Boolean).join(' · ');
}
