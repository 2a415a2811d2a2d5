import {LANGUAGES, type Language, type Settings} from '../models/settings';

export interface AppLocale {
  language: Language;
  languageTag: string;
  /** The tag for numbers and dates, where it differs from `languageTag`. */
  regionTag?: string;
  uses24HourClock: boolean;
}

function findLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find(language => language === languageTag.split('-')[0]);
}

/**
 * Picks the language from `setting` or else from `deviceTags`, and keeps the
 * device's region for that language (`en-GB`, `de-CH`). Where English stands in
 * for the device's language, numbers and dates still follow the device.
 */
export function resolveLocale(
  setting: Settings['language'],
  deviceTags: string[],
  uses24HourClock: boolean,
): AppLocale {
  const language =
    setting === 'system'
      ? (deviceTags.map(findLanguage).find(Boolean) ?? 'en')
      : setting;
  const languageTag =
    deviceTags.find(tag => findLanguage(tag) === language) ?? language;
  const [firstTag] = deviceTags;
  // Locales such as `en-BR` have no data, and would give US formats.
  const regionTag =
    language === 'en' && firstTag && !findLanguage(firstTag)
      ? `${firstTag}-u-ca-gregory-nu-latn`
      : undefined;
  return {language, languageTag, regionTag, uses24HourClock};
}
