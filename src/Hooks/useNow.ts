import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

/** The device's time, renewed at each whole step and on foreground. */
const useNow = (stepMs = 60_000): Date => {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const renew = (): void => setNow(new Date());
    const timer = setTimeout(renew, stepMs - (Date.now() % stepMs));
    const foreground = AppState.addEventListener('change', renew);
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [now, stepMs]);

  return now;
};

export default useNow;
