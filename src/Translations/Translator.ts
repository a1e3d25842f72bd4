import 'intl-pluralrules';
import {createInstance, type i18n} from 'i18next';
import type {Language} from '../../core/messages/Language';
import en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const createTranslator = (lng: Language): i18n => {
  const translator = createInstance();
  translator.init({
    lng,
    resources: {en: {translation: en}},
    fallbackLng: 'en',
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  return translator;
};
