import {createLocalization} from '../../translation';

const {t, i18n} = createLocalization({
  language: 'en',
  languageTag: 'en-GB',
  uses24HourClock: true,
});
i18n.addResource(
  'en',
  'translation',
  'pair',
  '{{name}}: {{count, number}} in {{place}}',
);

const USER_TEXTS = [
  "O'Neill",
  '100% <b>&amp;</b>',
  '{{count}}',
  '{{count, number}}',
  '{{name}}',
  '{{place}}',
  '{{- place}}',
  '$t(common.saved)',
  "$& $1 $$ $' $`",
  '🐢\nsecond line',
];

test.each(USER_TEXTS)('inserts %p as typed', name => {
  expect(t('common.saved', {name})).toBe(`${name} saved`);
});

test.each(USER_TEXTS)('inserts %p as typed before other values', name => {
  expect(t('pair', {name, count: 1200, place: 'Pier'})).toBe(
    `${name}: 1,200 in Pier`,
  );
});

test('selects the plural form and groups the digits', () => {
  expect([0, 1, 2000].map(count => t('count.bags', {count}))).toEqual([
    '0 bags',
    '1 bag',
    '2,000 bags',
  ]);
});
