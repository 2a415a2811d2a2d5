import {resolveLocale} from '../../translation/locale';

test.each([
  ['system', ['de-CH', 'en-US'], 'de', 'de-CH'],
  ['system', ['ja-JP', 'fr-CA', 'en-US'], 'fr', 'fr-CA'],
  ['system', ['ja-JP'], 'en', 'en'],
  ['system', [], 'en', 'en'],
  ['en', ['de-DE', 'en-GB'], 'en', 'en-GB'],
  ['nl', ['de-DE'], 'nl', 'nl'],
])(
  'the setting %s on a device with %j gives %s and %s',
  (setting, deviceTags, language, languageTag) => {
    expect(resolveLocale(setting, deviceTags, true)).toEqual({
      language,
      languageTag,
      uses24HourClock: true,
    });
  },
);
