import 'intl-pluralrules';
import type {i18n} from 'i18next';
import type {Language} from '../../core/messages/Language';
import {buildTranslator} from '../../core/messages/Translator';
import en from './en';
import ja from './ja';
import ko from './ko';
import zhHans from './zh-Hans';
import zhHant from './zh-Hant';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const createTranslator = (lng: Language): i18n =>
  buildTranslator({en, ja, 'zh-Hant': zhHant, 'zh-Hans': zhHans, ko}, lng);
