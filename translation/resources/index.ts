import type {Language} from '../../models/settings';
import {de} from './de';
import {en} from './en';
import {es} from './es';
import {fr} from './fr';
import {it} from './it';
import {nl} from './nl';

interface Resource {
  [key: string]: string | Resource;
}

/**
 * Copies each `_other` text to `_many`. CLDR selects `many` for whole millions
 * in Spanish, French and Italian, and i18next does not fall back to `_other`.
 */
function addManyPlurals(resource: Resource): Resource {
  const result: Resource = {};
  for (const [key, value] of Object.entries(resource)) {
    result[key] = typeof value === 'string' ? value : addManyPlurals(value);
    if (key.endsWith('_other')) {
      result[key.replace(/_other$/, '_many')] = value;
    }
  }
  return result;
}

export const RESOURCES: Record<Language, {translation: Resource}> = {
  en: {translation: en},
  de: {translation: de},
  es: {translation: addManyPlurals(es)},
  fr: {translation: addManyPlurals(fr)},
  it: {translation: addManyPlurals(it)},
  nl: {translation: nl},
};
