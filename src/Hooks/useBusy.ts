import {useState} from 'react';

/** Wraps an action, and tells whether it is under way. */
const useBusy = (action: () => unknown): [boolean, () => Promise<void>] => {
  const [busy, setBusy] = useState(false);
  const run = async (): Promise<void> => {
    setBusy(true);
    try {
      await action();
    } finally {
      setBusy(false);
    }
  };
  return [busy, run];
};

export default useBusy;
