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

/** Each language's stem of the verb on the Cancel button. */
const CANCEL_STEMS = {
  en: /cancel/i,
  de: /abbrech|abgebroch/i,
  es: /cancel/i,
  fr: /annul/i,
  it: /annull/i,
  nl: /annule/i,
};

/** The names that lists and detail lines join. */
const NAME_KEY =
  /^(wasteType|hazardCategory|singleHazard|spotType|bagCondition|pollutionLevel|\w+Status)\./;

describe.each(LANGUAGES)('the wording in %s', language => {
  const texts = getTexts(language);

  function listMatchingKeys(pattern, keys = ENGLISH_KEYS) {
    return keys.filter(key => pattern.test(texts[key]));
  }

  test('uses the verb of Cancel only for cancelling, never for undo', () => {
    const englishTexts = getTexts('en');

    const keys = listMatchingKeys(CANCEL_STEMS[language]);

    expect(keys).toContain('common.cancel');
    expect(keys.filter(key => !/cancel/i.test(englishTexts[key]))).toEqual([]);
  });

  test('has no list separator in the name of a category or status', () => {
    const nameKeys = ENGLISH_KEYS.filter(key => NAME_KEY.test(key));

    expect(nameKeys).toContain('hazardCategory.sharps');
    expect(listMatchingKeys(/[,;·]/, nameKeys)).toEqual([]);
  });

  test.each([
    [
      'cancel, undo and delete actions',
      /^(common\.(cancel|back|delete)|form\.discard|handover\.undo)$/,
    ],
    [
      'section statuses and results',
      /^sectionStatus\.|^inspectionResult\.clean/,
    ],
    ['item statuses', /^itemStatus\./],
    ['waste types', /^wasteType\./],
    ['kinds of glass', /^(wasteType|hazardCategory)\.glass/],
  ])('gives the %s different names', (_groupName, keyPattern) => {
    const names = ENGLISH_KEYS.filter(key => keyPattern.test(key)).map(
      key => texts[key],
    );

    expect(names.length).toBeGreaterThan(1);
    expect(names).toEqual([...new Set(names)]);
  });
});
