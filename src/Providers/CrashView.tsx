import {useEffect} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useColorScheme} from 'react-native';
import {chooseLanguage} from '../../core/messages/Language';
import {DARK_THEME, LIGHT_THEME} from '../styles/Theme';
import {createTranslator} from '../Translations/Translator';
import EmptyState from '../UIElements/EmptyState';
import Page from '../UIElements/Page';
import {useServices} from './ServicesProvider';
import {ThemeContext} from './ThemeProvider';

/** Stands outside the store, which may be what failed. */
const CrashView = ({resetErrorBoundary}: FallbackProps) => {
  const {language, splash} = useServices();
  const {t} = createTranslator(chooseLanguage(language.preferredTags()));
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(() => splash.hide(), [splash]);

  return (
    <ThemeContext value={theme}>
      <Page>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('common.crashTitle')}
          line={t('common.crashLine')}
          action={{label: t('common.restart'), onPress: resetErrorBoundary}}
        />
      </Page>
    </ThemeContext>
  );
};

export default CrashView;
