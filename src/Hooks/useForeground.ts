import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';

/** Calls back each time that the player returns to the app. */
const useForeground = (onReturn: () => void): void => {
  const handleReturn = useEffectEvent(onReturn);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        handleReturn();
      }
    });
    return () => subscription.remove();
  }, []);
};

export default useForeground;
