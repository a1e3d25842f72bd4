import {useEffect, useState} from 'react';
import useForeground from './useForeground';

/** The device's time, renewed at each whole step and on foreground. */
const useNow = (stepMs = 60_000): Date => {
  const [now, setNow] = useState(() => new Date());

  useForeground(() => setNow(new Date()));
  useEffect(() => {
    const timer = setTimeout(
      () => setNow(new Date()),
      stepMs - (Date.now() % stepMs),
    );
    return () => clearTimeout(timer);
  }, [now, stepMs]);

  return now;
};

export default useNow;
