import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Takes over Android's Back while the screen is on show. */
const useAndroidBack = (onBack: () => void, wanted = true): void => {
  const taken = useIsFocused() && wanted && Platform.OS === 'android';
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (taken) {
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        handleBack();
        return true;
      });
      return () => back.remove();
    }
  }, [taken]);
};

export default useAndroidBack;
