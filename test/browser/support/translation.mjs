import {runnerImport} from 'vite';

const {module: translation} = await runnerImport('/translation/index.ts', {
  logLevel: 'error',
});

function createLocalization(languageTag) {
  return translation.createLocalization({
    language: languageTag.split('-')[0],
    languageTag,
    uses24HourClock: true,
  });
}

/** Returns the app's `t` for `languageTag`, which throws for an unknown key. */
export function createTranslator(languageTag) {
  const {t, i18n} = createLocalization(languageTag);
  return function translateKey(key, values) {
    if (!i18n.exists(key, values)) {
      throw new Error(`Unknown translation key: ${key}`);
    }
    return t(key, values);
  };
}

function listStrings(resource) {
  return typeof resource === 'string'
    ? [resource]
    : Object.values(resource).flatMap(listStrings);
}

/** Returns a predicate: whether a text is the app's own, with no record text. */
export function createLabelMatcher(languageTag) {
  const {i18n, language} = createLocalization(languageTag);
  const removeNumbers = text =>
    text.replace(/\{\{\w+, number\}\}|\d[\d.,]*/g, '');
  const labels = listStrings(i18n.getDataByLanguage(language)).map(
    removeNumbers,
  );
  return text => labels.includes(removeNumbers(text));
}
