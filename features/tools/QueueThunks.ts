import {message} from '../../core/messages/Message';
import {queueAt, waitMs, type Queue} from '../../core/tools/Queue';
import type {AppThunk} from '../../redux/store';
import {showToast} from '../toast/ToastSlice';
import {queueChanged} from './QueueSlice';

// A timer that ran out longer ago than this was forgotten, and stays silent.
const FORGOTTEN_MS = 30 * 60_000;

/** Applies one of the queue's rules to it as it stands at this moment. */
export const changeQueue =
  (rule: (queue: Queue, now: number) => Queue): AppThunk =>
  (dispatch, getState) => {
    const now = Date.now();
    dispatch(queueChanged(rule(queueAt(getState().queue, now), now)));
  };

/** Moves the queue past any credits that have run out, with one alarm for them all. */
export const ringIfDue =
  (): AppThunk =>
  (dispatch, getState, {services}) => {
    const now = Date.now();
    const before = getState().queue;
    const queue = queueAt(before, now);
    if (queue === before) {
      return;
    }
    dispatch(queueChanged(queue));

    const end = before.deadline + waitMs(before, before.deadline);
    if (now - end < FORGOTTEN_MS) {
      const {phase, ahead} = queue;
      const news = phase === 'turn' || phase === 'over' ? phase : 'moved';
      services.vibration.alarm();
      dispatch(
        showToast({
          tone: news === 'turn' ? 'success' : 'accent',
          text: message(`cabinet.queue.${news}`, {count: ahead}),
        }),
      );
    }
  };
