import {LANGUAGES} from '../../models/settings';
import {createLocalization} from '../../translation';
import {RESOURCES} from '../../translation/resources';

function flattenResource(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenResource(value, `${prefix}${key}.`),
  );
}

function getTexts(language) {
  return Object.fromEntries(flattenResource(RESOURCES[language].translation));
}

function createTranslator(language) {
  return createLocalization({
    language,
    languageTag: language,
    uses24HourClock: true,
  }).t;
}

const ENGLISH_KEYS = Object.keys(getTexts('en'));

function listPlaceholders(language) {
  const texts = getTexts(language);
  return ENGLISH_KEYS.map(key => [key, texts[key].match(/{{.*?}}/g)?.sort()]);
}

describe.each(LANGUAGES.filter(language => language !== 'en'))(
  '%s',
  language => {
    const t = createTranslator(language);

    test('has the placeholders of the English text for each key', () => {
      expect(listPlaceholders(language)).toEqual(listPlaceholders('en'));
    });

    test('has a text for each plural category', () => {
      const texts = getTexts(language);
      const {pluralCategories} = new Intl.PluralRules(
        language,
      ).resolvedOptions();
      const missingKeys = ENGLISH_KEYS.filter(key => key.endsWith('_other'))
        .flatMap(key =>
          pluralCategories.map(category => key.replace(/other$/, category)),
        )
        .filter(key => !texts[key]);
      expect(missingKeys).toEqual([]);
    });

    test('ends report.labelled with the value', () => {
      expect(t('report.labelled', {label: 'A', value: 'B'})).toMatch(/B$/);
    });

    test.each([
      ['backup.failure.notBackup', 'settings.saveBackup'],
      ['bags.weighing.nextFailedMessage', 'bags.weighing.skip'],
      ['bags.item.unmarkLeftTitle', 'itemStatus.left_uncollected'],
      ['issues.takeBack', 'itemStatus.left_uncollected'],
      ['summary.showAllIssues', 'events.tab.Issues'],
    ])('%s quotes %s exactly', (messageKey, labelKey) => {
      expect(t(messageKey)).toContain(t(labelKey));
    });
  },
);

test.each([
  ['de', ['0 Säcke', '1 Sack', '2 Säcke', '1.000.000 Säcke']],
  ['es', ['0 bolsas', '1 bolsa', '2 bolsas', '1.000.000 bolsas']],
  ['fr', ['0 sac', '1 sac', '2 sacs', '1\u202f000\u202f000 sacs']],
  ['it', ['0 sacchi', '1 sacco', '2 sacchi', '1.000.000 sacchi']],
  ['nl', ['0 zakken', '1 zak', '2 zakken', '1.000.000 zakken']],
])('%s selects its plural forms and groups digits', (language, expected) => {
  const t = createTranslator(language);
  expect([0, 1, 2, 1_000_000].map(count => t('count.bags', {count}))).toEqual(
    expected,
  );
});
