import { I18nManager, Platform, Settings } from 'react-native';

/** The device's languages, best first, as tags such as `de_DE` or `fr-CA`. */
export const deviceLocales = (): readonly string[] =>
  Platform.OS === 'ios'
    ? ((Settings.get('AppleLanguages') as string[] | undefined) ?? [])
    : [I18nManager.getConstants().localeIdentifier ?? 'en'];

/** A phone's screen reader keeps the system's voice, so only the web has something to announce. */
export const announceLanguage: (language: string) => void = () => undefined;
