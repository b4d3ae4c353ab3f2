// Hermes has no Intl.PluralRules, without which French would treat zero as a plural.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import { LANGUAGES } from '@ecm/core/common';
import { createInstance } from 'i18next';
import moment from 'moment';
import 'moment/locale/de';
import 'moment/locale/en-au';
import 'moment/locale/en-ca';
import 'moment/locale/en-gb';
import 'moment/locale/en-in';
import 'moment/locale/en-nz';
import 'moment/locale/es';
import 'moment/locale/fr';
import { entries } from './catalogue';

/** French and Spanish have a form for millions, which reads like their ordinary plural here. */
const withMany = entries.flatMap(entry =>
  entry[0].endsWith('_other')
    ? [entry, [entry[0].replace(/other$/, 'many'), entry[1]] as const]
    : [entry],
);

const resources = Object.fromEntries(
  LANGUAGES.map((language, column) => [
    language,
    { translation: Object.fromEntries(withMany.map(([key, texts]) => [key, texts[column]])) },
  ]),
);

export const i18n = createInstance();

i18n.on('languageChanged', language => moment.locale(language));

void i18n.init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});
