import type {ErrorBody} from '../../core/api/Envelope';
import {message, type Message} from '../../core/messages/Message';

export type Refused = {kind: 'refused'; status: number} & ErrorBody;
export type ApiError = {kind: 'offline'} | {kind: 'timeout'} | Refused;

/** The server's refusal, when that is what a call failed with. */
export const refusalOf = (error: unknown): Refused | null =>
  (error as ApiError | undefined)?.kind === 'refused'
    ? (error as Refused)
    : null;

/** What to tell the player about whatever a call failed with. */
export const describeError = (error: unknown): string | Message => {
  const kind = (error as ApiError | undefined)?.kind;
  return kind === 'offline' || kind === 'timeout'
    ? message(`device.${kind}`)
    : (refusalOf(error)?.message ?? message('errors.internal'));
};
