import {useMemo, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useAppSelector} from '../../redux/hooks';
import {createTranslator} from '../Translations/Translator';

interface LanguageProviderProps {
  children: ReactNode;
}

const LanguageProvider = ({children}: LanguageProviderProps) => {
  const language = useAppSelector(state => state.device.language);
  const translator = useMemo(() => createTranslator(language), [language]);
  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
};

export default LanguageProvider;
