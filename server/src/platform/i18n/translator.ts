import { setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import type { Language } from '@tresse/contract/primitives';

type Values = Record<string, string | number>;

export interface Translator {
  language: Language;
  /** `lingui extract` finds a sentence only in a call written `i18n._('literal')`. */
  _: (english: string, values?: Values) => string;
}

/** Takes a feature's `locales/fr.json`, and gives its sentences in the reader's language. */
export function translator(french: Record<string, string>): (language: Language) => Translator {
  const translators = {
    en: translatorOf('en', french, (english) => english),
    fr: translatorOf('fr', french, (english) => french[english] || english),
  };
  return (language) => translators[language];
}

function translatorOf(
  language: Language,
  catalogue: Record<string, string>,
  translate: (english: string) => string,
): Translator {
  const compiled = Object.keys(catalogue).map((id) => [id, compileMessage(translate(id))] as const);
  const i18n = setupI18n({
    locale: language,
    messages: { [language]: Object.fromEntries(compiled) },
  }).setMessagesCompiler(compileMessage);
  return { language, _: (english, values = {}) => i18n._(english, keptAsTyped(values)) };
}

/** Lingui decodes escapes such as `\x0a` in the finished sentence, users' own text included. */
function keptAsTyped(values: Values): Values {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'string' ? value.replaceAll('\\', '\\x5c') : value,
    ]),
  );
}
