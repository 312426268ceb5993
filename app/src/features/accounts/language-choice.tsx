import { useLingui } from '@lingui/react/macro';
import type { Language } from '@tresse/contract/primitives';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { describeError } from '@/platform/i18n/describe-error';
import { chooseLanguage } from '@/platform/i18n/language';
import { useUserId } from '@/platform/session/session';
import { RadioChips } from '@/ui/chip';
import { useLanguage } from '@/ui/language';

/** Each in its own language, so that it can be found from the other. */
const OPTIONS = [
  { value: 'fr', label: 'Français' },
  { value: 'en', label: 'English' },
] as const;

/** An account's language is also that of its mail, so it is saved there, and the app follows. */
export function LanguageChoice(): ReactNode {
  const { t } = useLingui();
  const signedIn = Boolean(useUserId());
  const [updateMe, { error }] = api.updateMe.useMutation();
  const choose = (language: Language) => {
    if (signedIn) void updateMe({ language });
    else chooseLanguage(language).catch(console.warn);
  };
  return (
    <RadioChips<Language>
      label={t`Language`}
      options={OPTIONS}
      value={useLanguage()}
      onChange={choose}
      error={error && describeError(error)}
    />
  );
}
