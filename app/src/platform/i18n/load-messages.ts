// Hermes has no Intl.PluralRules, which Lingui needs.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';

import type { Messages } from '@lingui/core';
import type { Language } from '@tresse/contract/primitives';

import { catalogues as en } from './english';
import { catalogues as fr } from './french';
import { mergeCatalogues } from './merge-catalogues';

export const loadMessages = (language: Language): Promise<Messages> =>
  Promise.resolve(mergeCatalogues({ en, fr }[language]));
