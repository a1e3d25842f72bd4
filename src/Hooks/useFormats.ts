import {useContext} from 'react';
import {I18nContext} from 'react-i18next';
import {formatsFor, type Formats} from '../Translations/Formats';

const useFormats = (): Formats =>
  formatsFor(useContext(I18nContext).i18n.language);

export default useFormats;
