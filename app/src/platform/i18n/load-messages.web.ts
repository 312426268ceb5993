import type { Messages } from '@lingui/core';
import type { Language } from '@tresse/contract/primitives';

import { mergeCatalogues } from './merge-catalogues';

/** Fetches this language only, and tells screen readers that the page is in it. */
export async function loadMessages(language: Language): Promise<Messages> {
  const { catalogues } = await (language === 'fr' ? import('./french') : import('./english'));
  document.documentElement.lang = language;
  return mergeCatalogues(catalogues);
}
