import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {selectSignedIn} from '../../../features/session/SessionSlice';
import {useAppSelector} from '../../../redux/hooks';
import type {ScreenProps} from '../../Navigators/Routes';
import Page from '../../UIElements/Page';
import PushedHeader from '../../UIElements/PushedHeader';
import AddressView from './components/AddressView';
import CodeView from './components/CodeView';

/** Address, then code, then back to the screen that asked. */
const SignInFlow = ({navigation}: ScreenProps<'SignIn'>) => {
  const {t} = useTranslation();
  const signedIn = useAppSelector(selectSignedIn);
  const [{email, sent}, setStep] = useState({email: '', sent: false});

  useEffect(() => {
    if (signedIn) {
      navigation.goBack();
    }
  }, [navigation, signedIn]);

  return (
    <Page>
      <PushedHeader title={t('signIn.title')} />
      {sent ? (
        <CodeView
          email={email}
          onChangeAddress={() => setStep({email, sent: false})}
        />
      ) : (
        <AddressView
          email={email}
          onSent={address => setStep({email: address, sent: true})}
        />
      )}
    </Page>
  );
};

export default SignInFlow;
