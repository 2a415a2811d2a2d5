import {runnerImport} from 'vite';

const {module: translation} = await runnerImport('/translation/index.ts', {
  logLevel: 'error',
});

/** Returns the app's `t` for `languageTag`, which throws for an unknown key. */
export function createTranslator(languageTag) {
  const {t, i18n} = translation.createLocalization({
    language: languageTag.split('-')[0],
    languageTag,
    uses24HourClock: true,
  });
  return function translate(key, values) {
    if (!i18n.exists(key, values)) {
      throw new Error(`Unknown translation key: ${key}`);
    }
    return t(key, values);
  };
}
