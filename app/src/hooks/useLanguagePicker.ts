import { useDialogs, useToast } from '@components';
import { LANGUAGES } from '@ecm/core/common';
import {
  chooseLanguage,
  deviceLanguage,
  LANGUAGE_NAMES,
  useLanguageChoice,
  useT,
  type LanguageChoice,
} from '@i18n';
import { useChangeMeMutation } from '@store/api/accounts.api';

/** The chosen language's name, and the function that lets the user choose another. */
export function useLanguagePicker(): { name: string; pick: () => Promise<void> } {
  const t = useT();
  const dialogs = useDialogs();
  const toast = useToast();
  const selected = useLanguageChoice();
  const [changeMe] = useChangeMeMutation();
  const nameOf = (choice: LanguageChoice) =>
    choice === 'device' ? t('settings.deviceLanguage') : LANGUAGE_NAMES[choice];

  async function pick(): Promise<void> {
    const choice = await dialogs.choose<LanguageChoice>({
      title: t('settings.language'),
      icon: 'translate',
      selected,
      options: [
        { value: 'device', label: nameOf('device'), hint: nameOf(deviceLanguage()) },
        ...LANGUAGES.map(value => ({ value, label: nameOf(value) })),
      ],
    });
    if (choice) {
      await toast.attempt(chooseLanguage(choice));
      // The device's choice decides, so it also holds offline; the account only mirrors it.
      void changeMe({ language: choice === 'device' ? deviceLanguage() : choice });
    }
  }
  return { name: nameOf(selected), pick };
}
