import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  creditsToWait,
  leftMs,
  queueAt,
  waitMs,
  type Queue,
} from '../../../core/tools/Queue';
import {useAppSelector} from '../../../redux/hooks';
import useFormats from '../../Hooks/useFormats';
import useNow from '../../Hooks/useNow';

interface LiveQueue {
  queue: Queue;
  /** Milliseconds left of the current credit, and until the player's turn. */
  left: number;
  wait: number;
  /** The time of the turn. Null once a cabinet is free. */
  turnAt: string | null;
  /** What the countdown stands for. */
  caption: string;
}

/** The queue at this moment, renewed each second while its screen is on show. */
const useQueue = (): LiveQueue => {
  const {t} = useTranslation();
  const {time} = useFormats();
  const saved = useAppSelector(state => state.queue);
  useNow(useIsFocused() && saved.phase === 'running' ? 1000 : undefined);
  // Read afresh, since a tap can come long after the latest tick.
  const now = Date.now();
  const queue = queueAt(saved, now);
  const waiting = creditsToWait(queue) > 0;
  const wait = waitMs(queue, now);

  return {
    queue,
    left: leftMs(queue, now),
    wait,
    turnAt: waiting ? time(now + wait) : null,
    caption:
      queue.phase === 'running' && !waiting
        ? t('tools.queue.ownCredit')
        : t(`tools.queue.phases.${queue.phase}`),
  };
};

export default useQueue;
