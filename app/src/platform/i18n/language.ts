import { i18n } from '@lingui/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Language } from '@tresse/contract/primitives';
import { getLocales } from 'expo-localization';
import * as v from 'valibot';

import { loadMessages } from './load-messages';

const KEY = 'tresse.language';

async function activate(language: Language) {
  i18n.loadAndActivate({ locale: language, messages: await loadMessages(language) });
}

/** The language last used here, else the first of the device's that we speak. */
export async function restoreLanguage(): Promise<void> {
  const wishes = [await AsyncStorage.getItem(KEY), ...getLocales().map((l) => l.languageCode)];
  await activate(wishes.find((wish) => v.is(Language, wish)) ?? 'en');
}

/** For this device. A signed-in person's language is saved on the account, and applied from there. */
export async function chooseLanguage(language: Language): Promise<void> {
  if (language !== i18n.locale) await activate(language);
  await AsyncStorage.setItem(KEY, language);
}
