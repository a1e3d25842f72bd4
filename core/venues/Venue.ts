/** WGS-84 degrees. */
export interface Point {
  lat: number;
  lon: number;
}

/** `HH:mm`. An earlier close crosses midnight; equal times mean 24 hours. */
export interface Period {
  open: string;
  close: string;
}

/** 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Weekday = (typeof WEEKDAYS)[number];
export const MONDAY_FIRST: Weekday[] = [1, 2, 3, 4, 5, 6, 0];
export const DAY_MINUTES = 24 * 60;
export const DAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** No period on any day means unknown; otherwise a day without one is closed. */
export type Hours = Partial<Record<Weekday, Period[]>>;

export const QUEUE_MODES = [
  'card',
  'coin_line',
  'app_ticket',
  'free_line',
  'unknown',
] as const;
export type QueueMode = (typeof QUEUE_MODES)[number];

export const CONDITIONS = [
  'good',
  'faulty',
  'out_of_order',
  'unknown',
] as const;
export type Condition = (typeof CONDITIONS)[number];

export interface Machine {
  id: string;
  venueId: string;
  /** The revision at which this machine itself last changed. */
  revision: number;
  gameId: string;
  version: string;
  count: number;
  queueMode: QueueMode;
  note: string | null;
  price: string | null;
  condition: Condition;
}

export interface Venue extends Point {
  id: string;
  revision: number;
  name: string;
  address: string;
  region: string;
  aliases: string[];
  regionAliases: string[];
  hours: Hours;
  hoursNote: string | null;
  /** An IANA name, such as `Asia/Tokyo`. */
  timeZone: string;
  updatedAt: string;
  machines: Machine[];
}

export interface Place extends Point {
  kind: 'region' | 'venue';
  label: string;
  /** A venue's id and address. */
  venueId?: string;
  detail?: string;
}
