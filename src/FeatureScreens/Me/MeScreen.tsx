import {useTranslation} from 'react-i18next';
import Card from '../../UIElements/Card';
import Page from '../../UIElements/Page';
import PageScroll from '../../UIElements/PageScroll';
import SettingRow from '../../UIElements/SettingRow';
import TabHeader from '../../UIElements/TabHeader';
import ThemePicker from './components/ThemePicker';

const MeScreen = () => {
  const {t} = useTranslation();
  return (
    <Page>
      <TabHeader title={t('tabs.Me')} />
      <PageScroll>
        <ThemePicker />
        <Card flush>
          <SettingRow
            icon="translate"
            title={t('me.language')}
            line={t('me.languageLine')}
            value={t('me.languageName')}
          />
        </Card>
      </PageScroll>
    </Page>
  );
};

export default MeScreen;
