import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';

interface Leaving {
  /** A way out that waits for the maintainer's word. */
  asked: NavigationAction | undefined;
  stay: () => void;
  /** Goes without asking. */
  leave: (action: NavigationAction) => void;
}

/** Holds a screen with unsaved changes against every way of going back. */
const useLeaving = (unsaved: boolean): Leaving => {
  const navigation = useNavigation();
  const [asked, setAsked] = useState<NavigationAction>();
  const [exit, leave] = useState<NavigationAction>();

  usePreventRemove(unsaved && !exit, ({data}) => setAsked(data.action));
  useEffect(() => {
    if (exit) {
      navigation.dispatch(exit);
    }
  }, [exit, navigation]);

  return {
    asked: exit ? undefined : asked,
    stay: () => setAsked(undefined),
    leave,
  };
};

export default useLeaving;
