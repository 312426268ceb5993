import type { Language } from '../primitives';

/** British English has the 24-hour clock and puts the day first, as French does. */
export const LOCALES: Record<Language, string> = { fr: 'fr-FR', en: 'en-GB' };
