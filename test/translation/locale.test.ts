import {createLocalization} from '../../translation';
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
    expect(resolveLocale(setting, deviceTags, true)).toMatchObject({
      language,
      languageTag,
      uses24HourClock: true,
    });
  },
);

test.each([
  [['pt-BR'], '03/10/2026', '1.234,5\u00a0kg', '12.345 bags'],
  [['pt-BR', 'en-US'], '03/10/2026', '1.234,5\u00a0kg', '12.345 bags'],
  [['ja-JP'], '2026/10/03', '1,234.5\u00a0kg', '12,345 bags'],
  [['th-TH'], '03/10/2026', '1,234.5\u00a0kg', '12,345 bags'],
  [['en-US', 'pt-BR'], 'Oct 3, 2026', '1,234.5\u00a0kg', '12,345 bags'],
])('a device with %j shows %s, %s and %s', (deviceTags, ...expected) => {
  const {t, formatDate, formatWeight} = createLocalization(
    resolveLocale('system', deviceTags, true),
  );
  expect([
    formatDate('2026-10-03'),
    formatWeight({tenths: 12_345, unit: 'kg'}),
    t('count.bags', {count: 12_345}),
  ]).toEqual(expected);
});
