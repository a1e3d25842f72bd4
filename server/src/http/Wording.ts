import {createInstance} from 'i18next';
import Negotiator from 'negotiator';
import type {FastifyRequest} from 'fastify';
import en from '../../../core/messages/en';
import {chooseLanguage, type Language} from '../../../core/messages/Language';
import type {Say} from '../../../core/messages/Message';

const i18n = createInstance();
i18n.init({
  resources: {en: {translation: en}},
  fallbackLng: 'en',
  initAsync: false,
  interpolation: {escapeValue: false},
});

export const sayIn =
  (lng: Language): Say =>
  ({key, values}) =>
    i18n.t(key, {lng, defaultValue: key, ...values});

export const languageOf = (request: FastifyRequest): Language =>
  chooseLanguage(new Negotiator(request).languages());
