// Hermes has no Intl.PluralRules, which i18next needs.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/it.js';
import '@formatjs/intl-pluralrules/locale-data/nl.js';

import {createInstance, type i18n, type TFunction} from 'i18next';

import type {Language} from '../models/settings';
import {isolateText} from './bidirectionalText';
import {createFormatters, type Formatters} from './formatters';
import type {AppLocale} from './locale';
import {RESOURCES} from './resources';
import type {en} from './resources/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/** Everything needed to write text in the app's language. */
export interface Localization extends Formatters {
  language: Language;
  /** The BCP 47 tag of `language`, with the device's region if it has one. */
  languageTag: string;
  i18n: i18n;
  t: TFunction;
}

export function createLocalization(locale: AppLocale): Localization {
  const instance = createInstance({
    lng: locale.languageTag,
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    // Values are only isolated: React Native renders text verbatim, and the HTML
    // reports escape it.
    interpolation: {escapeValue: true, escape: isolateText},
  });
  instance.init();
  const formatters = createFormatters(locale);
  instance.services.formatter?.add('number', formatters.formatInteger);
  return {
    language: locale.language,
    languageTag: locale.languageTag,
    i18n: instance,
    t: instance.t,
    ...formatters,
  };
}
