import {getCurrencies, getLocales} from 'react-native-localize';
import type {LanguageService} from '../LanguageService';

export const languageAdapter: LanguageService = {
  preferredTags: () => getLocales().map(locale => locale.languageTag),
  currencies: getCurrencies,
};
