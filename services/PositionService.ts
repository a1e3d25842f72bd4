import type {Point} from '../core/venues/Venue';

export type PositionResult =
  | {status: 'found'; point: Point}
  | {status: 'denied'}
  | {status: 'unavailable'};

export interface PositionService {
  /** Asks for permission where needed. Never rejects, and gives up in time. */
  locate(): Promise<PositionResult>;
}
