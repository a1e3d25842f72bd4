import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import RoundButton from './RoundButton';

const BackButton = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <RoundButton
      icon="chevron-left"
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
};

export default BackButton;
