import { CODE_MINUTES } from '@tresse/contract/auth/schemas';
import type { Language } from '@tresse/contract/primitives';

import { translator } from '../../platform/i18n/translator';
import type { Mail } from '../../platform/mailer/mail';
import fr from './locales/fr.json';

const inLanguage = translator(fr);

interface SignIn {
  email: string;
  language: Language;
  code: string;
  link: string;
}

export function signInMail({ email, language, code, link }: SignIn): Mail {
  const i18n = inLanguage(language);
  return {
    to: email,
    language,
    subject: i18n._('{code} is your Tresse code', { code }),
    heading: i18n._('Your sign-in code'),
    paragraphs: [
      i18n._(
        'Enter this code in Tresse, or use the button. It works once, for {minutes} minutes.',
        {
          minutes: CODE_MINUTES,
        },
      ),
    ],
    code,
    actions: [{ label: i18n._('Sign in'), url: link }],
    footnote: i18n._(
      'Never share this code. If you did not ask for it, you can ignore this email.',
    ),
    printed: [`sign-in code for ${email}: ${code}`, link],
  };
}
