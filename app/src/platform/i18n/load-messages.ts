// Hermes has no Intl.PluralRules, which Lingui needs.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';

import type { Messages } from '@lingui/core';
import type { Language } from '@tresse/contract/primitives';

import { messages as en } from './english';
import { messages as fr } from './french';

export const loadMessages = (language: Language): Promise<Messages> =>
  Promise.resolve({ en, fr }[language]);
