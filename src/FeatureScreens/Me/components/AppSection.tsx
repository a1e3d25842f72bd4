import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {version} from '../../../../app.json';
import Card from '../../../UIElements/Card';
import Section from '../../../UIElements/Section';
import SettingRow from '../../../UIElements/SettingRow';
import PrivacySheet from './PrivacySheet';

const AppSection = () => {
  const {t} = useTranslation();
  const [reading, setReading] = useState(false);
  return (
    <Section title={t('me.app')}>
      <Card flush>
        <SettingRow
          icon="translate"
          tone="neutral"
          title={t('me.language')}
          line={t('me.languageLine')}
          value={t('me.languageName')}
        />
        <SettingRow
          icon="shield-lock-outline"
          tone="neutral"
          title={t('me.privacy.title')}
          onPress={() => setReading(true)}
        />
        <SettingRow
          icon="information-outline"
          tone="neutral"
          title={t('me.version')}
          value={version}
        />
      </Card>
      {reading && <PrivacySheet onClose={() => setReading(false)} />}
    </Section>
  );
};

export default AppSection;
