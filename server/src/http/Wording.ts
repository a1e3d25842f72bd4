import Negotiator from 'negotiator';
import type {FastifyRequest} from 'fastify';
import en from '../../../core/messages/en';
import ja from '../../../core/messages/ja';
import ko from '../../../core/messages/ko';
import {chooseLanguage, type Language} from '../../../core/messages/Language';
import type {Say} from '../../../core/messages/Message';
import {buildTranslator} from '../../../core/messages/Translator';
import zhHans from '../../../core/messages/zh-Hans';
import zhHant from '../../../core/messages/zh-Hant';

const translator = buildTranslator(
  {en, ja, 'zh-Hant': zhHant, 'zh-Hans': zhHans, ko},
  'en',
);

export const sayIn =
  (lng: Language): Say =>
  ({key, values}) =>
    translator.t(key, {lng, defaultValue: key, ...values});

export const languageOf = (request: FastifyRequest): Language =>
  chooseLanguage(new Negotiator(request).languages());
