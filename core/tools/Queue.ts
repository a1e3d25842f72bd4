import {number, object, string, type InferType} from 'yup';

export const QUEUE_LIMITS = {
  ahead: {min: 0, max: 50},
  minutes: {min: 1, max: 60},
  cabinets: {min: 1, max: 50},
} as const;

export type QueueSetting = keyof typeof QUEUE_LIMITS;

const setting = (name: QueueSetting) =>
  number()
    .integer()
    .min(QUEUE_LIMITS[name].min)
    .max(QUEUE_LIMITS[name].max)
    .required();

export const queueSchema = object({
  /** Counting those who are playing now. */
  ahead: setting('ahead'),
  minutes: setting('minutes'),
  cabinets: setting('cabinets'),
  /** `ahead` as the player set it before starting, which a reset brings back. */
  joinedBehind: setting('ahead'),
  /** `turn` ends the wait, and `over` the player's own credit. */
  phase: string()
    .oneOf(['ready', 'running', 'paused', 'turn', 'over'] as const)
    .required(),
  /** While running, when the current credit ends, in epoch milliseconds. */
  deadline: number().required(),
  /** While paused, what is left of it. */
  pausedMs: number().required(),
});

export type Queue = InferType<typeof queueSchema>;

export const NEW_QUEUE: Queue = {
  ahead: 2,
  minutes: 12,
  cabinets: 1,
  joinedBehind: 2,
  phase: 'ready',
  deadline: 0,
  pausedMs: 0,
};

export const creditMs = ({minutes}: Queue): number => minutes * 60_000;

/** Credits that must end, the current one included, before a cabinet is free for the player. */
export const creditsToWait = ({ahead, cabinets}: Queue): number =>
  Math.floor(ahead / cabinets);

export const isUnderWay = ({phase}: Queue): boolean =>
  phase === 'running' || phase === 'paused';

/** What is left of the current credit. */
export const leftMs = (queue: Queue, now: number): number =>
  ({
    ready: creditMs(queue),
    running: queue.deadline - now,
    paused: Math.max(0, queue.pausedMs),
    turn: 0,
    over: 0,
  })[queue.phase];

/** How long until the player's turn. */
export const waitMs = (queue: Queue, now: number): number => {
  const credits = creditsToWait(queue);
  return credits && leftMs(queue, now) + (credits - 1) * creditMs(queue);
};

/** Ends the current credit at that moment. The next begins, unless it is the player's. */
export const endCredit = (queue: Queue, at: number): Queue => {
  if (!isUnderWay(queue)) {
    return queue;
  }
  const credits = creditsToWait(queue);
  return credits
    ? {
        ...queue,
        ahead: queue.ahead - queue.cabinets,
        phase: credits === 1 ? 'turn' : 'running',
        deadline: at + creditMs(queue),
      }
    : {...queue, phase: 'over'};
};

/** The queue after every credit that has run out by now. The same object if none has. */
export const queueAt = (queue: Queue, now: number): Queue =>
  queue.phase === 'running' && queue.deadline <= now
    ? queueAt(endCredit(queue, queue.deadline), now)
    : queue;

export const startQueue = (queue: Queue, now: number): Queue => ({
  ...queue,
  phase: 'running',
  deadline: now + (isUnderWay(queue) ? leftMs(queue, now) : creditMs(queue)),
});

export const pauseQueue = (queue: Queue, now: number): Queue =>
  queue.phase === 'running'
    ? {...queue, phase: 'paused', pausedMs: leftMs(queue, now)}
    : queue;

export const resetQueue = (queue: Queue): Queue => ({
  ...queue,
  phase: 'ready',
  ahead: queue.joinedBehind,
});

/**
 * A new credit length keeps the time that the current credit has already run.
 * A change that frees a cabinet ends the wait.
 */
export const setQueue = (
  queue: Queue,
  name: QueueSetting,
  value: number,
): Queue => {
  const changed = {...queue, [name]: value};
  const longerMs = creditMs(changed) - creditMs(queue);
  const freed = creditsToWait(queue) > 0 && creditsToWait(changed) === 0;
  const goingOn = freed ? 'turn' : queue.phase;
  return {
    ...changed,
    joinedBehind:
      name === 'ahead' && !isUnderWay(queue) ? value : queue.joinedBehind,
    phase: isUnderWay(queue) ? goingOn : 'ready',
    deadline: queue.deadline + longerMs,
    pausedMs: queue.pausedMs + longerMs,
  };
};

/** `11:05`. It reaches 0:00 only when no time is left. */
export const writeCountdown = (ms: number): string => {
  const seconds = Math.ceil(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
};
