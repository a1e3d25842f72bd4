import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import EmptyState from './EmptyState';

/** Stands in for a member's list while nobody is signed in. */
const SignInNeededView = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="account-lock-outline"
      title={t('signIn.neededTitle')}
      line={t('signIn.neededLine')}
      action={{
        label: t('signIn.title'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
};

export default SignInNeededView;
