import {LANGUAGES, type Language, type Settings} from '../models/settings';

export interface AppLocale {
  language: Language;
  languageTag: string;
  uses24HourClock: boolean;
}

function findLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find(language => language === languageTag.split('-')[0]);
}

/**
 * Picks the language from `setting` or else from `deviceTags`, and keeps the
 * device's region for that language (`en-GB`, `de-CH`).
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
  return {language, languageTag, uses24HourClock};
}
