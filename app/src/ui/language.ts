import { useLingui } from '@lingui/react';

import type { Language } from '@tresse/contract/primitives';

export function useLanguage(): Language {
  return useLingui().i18n.locale === 'fr' ? 'fr' : 'en';
}
