import {useEffect} from 'react';
import {ringIfDue} from '../../features/tools/QueueThunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';

// One long timer would stop in the background and miss a change of the clock.
const CHECK_MS = 500;

/** Rings for the queue timer on whichever screen is open. */
const useQueueAlarm = (): void => {
  const dispatch = useAppDispatch();
  const running = useAppSelector(state => state.queue.phase === 'running');

  useEffect(() => {
    if (running) {
      const timer = setInterval(() => dispatch(ringIfDue()), CHECK_MS);
      return () => clearInterval(timer);
    }
  }, [dispatch, running]);
};

export default useQueueAlarm;
