import {useEffect, useState} from 'react';
import {message} from '../../../core/messages/Message';
import {erasePortalSessions} from '../../../features/portals/PortalThunks';
import {browsingBegan} from '../../../features/portals/PortalsSlice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import useToast from '../../Hooks/useToast';

type Phase = 'erasing' | 'clean' | 'failed';

/** Erases site data on mount and on unmount. No page may load until `clean`. */
const useCleanSession = (): [Phase, retry: () => void] => {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [phase, setPhase] = useState<Phase>('erasing');
  const markedErased = useAppSelector(state => state.portals.erased);

  // Whichever erasing ends while the browser is open, a crash must not skip the next.
  useEffect(() => {
    if (markedErased) {
      dispatch(browsingBegan());
    }
  }, [dispatch, markedErased]);

  useEffect(() => {
    if (phase === 'erasing') {
      dispatch(erasePortalSessions()).then(erased =>
        setPhase(erased ? 'clean' : 'failed'),
      );
    }
  }, [dispatch, phase]);

  useEffect(
    () => () => {
      dispatch(erasePortalSessions()).then(
        erased => erased || toast.show('danger', message('cabinet.notErased')),
      );
    },
    [dispatch, toast],
  );

  return [phase, () => setPhase('erasing')];
};

export default useCleanSession;
