import { LANGUAGES, type Language } from '@ecm/core/common';
import { announceLanguage, deviceLocales } from '@platform/locale';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { i18n } from './instance';

export type LanguageChoice = Language | 'device';

/** Each language under its own name, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
};

const preferences = createAsyncStorage('preferences');
const KEY = 'language';

let choice: LanguageChoice = 'device';

const spoken = (tag: string | null): Language | undefined =>
  LANGUAGES.find(language => language === tag?.split(/[-_]/)[0]?.toLowerCase());

export const deviceLanguage = (): Language => deviceLocales().map(spoken).find(Boolean) ?? 'en';

async function apply(next: LanguageChoice): Promise<void> {
  choice = next;
  const language = next === 'device' ? deviceLanguage() : next;
  announceLanguage(language);
  await i18n.changeLanguage(language);
}

/** Unreadable storage must not keep the app from starting, so it counts as no choice. */
export async function restoreLanguage(): Promise<void> {
  const stored = await preferences.getItem(KEY).catch(() => null);
  await apply(spoken(stored) ?? 'device');
}

export async function chooseLanguage(next: LanguageChoice): Promise<void> {
  await apply(next);
  await preferences.setItem(KEY, next);
}

function subscribe(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export const useLanguageChoice = (): LanguageChoice =>
  useSyncExternalStore(subscribe, () => choice);
