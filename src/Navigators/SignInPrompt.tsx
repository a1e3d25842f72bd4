import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAppSelector} from '../../redux/hooks';

/** Opens sign-in over whichever screen had a change refused for want of it. */
const SignInPrompt = () => {
  const navigation = useNavigation();
  const prompts = useAppSelector(state => state.session.prompts);
  useEffect(() => {
    if (prompts) {
      navigation.navigate('SignIn');
    }
  }, [navigation, prompts]);
  return null;
};

export default SignInPrompt;
