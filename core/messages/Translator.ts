import {createInstance, type i18n} from 'i18next';
import mapValues from 'lodash/mapValues';
import type {Language} from './Language';

/** The English keys, for a language whose only plural form is `_other`. */
export type Translated<English> = {
  [Key in Exclude<keyof English, `${string}_one`>]: English[Key] extends string
    ? string
    : Translated<English[Key]>;
};

/** Ready at once. Values are not escaped, since no text becomes HTML. */
export const buildTranslator = (
  texts: Record<Language, object>,
  lng: Language,
): i18n => {
  const translator = createInstance();
  translator.init({
    lng,
    resources: mapValues(texts, translation => ({translation})),
    fallbackLng: 'en',
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  return translator;
};
