import type {ErrorBody} from '../../core/api/Envelope';
import type {AppThunk} from '../../redux/store';
import type {
  BackendRequest,
  BackendResponse,
  BackendService,
} from '../../services/BackendService';
import {reachChanged, type Reach} from '../device/DeviceSlice';
import {
  selectUserId,
  sessionLapsed,
  signedOut,
  signInNeeded,
} from '../session/SessionSlice';
import type {ApiError} from './ApiError';

const TIME_LIMIT_MS = 15_000;

export type CallResult =
  {data: unknown; error?: undefined} | {data?: undefined; error: ApiError};

export interface ApiRequest extends Omit<BackendRequest, 'headers' | 'signal'> {
  /** The server does one thing for a key, however often it is sent. */
  sendKey?: string;
}

/** A Wi-Fi sign-in page or a gateway's error page is not our server. */
const readResponse = (
  {status, data}: BackendResponse,
  {image}: BackendRequest,
): CallResult => {
  if (status >= 300) {
    const body = data as ErrorBody | null;
    return {
      error:
        body?.code && body.message
          ? {...body, kind: 'refused', status}
          : {kind: 'offline'},
    };
  }
  if (status === 204) {
    return {data: null};
  }
  const ours = image
    ? String(data).startsWith('data:image/')
    : typeof data === 'object' && data !== null;
  return ours ? {data} : {error: {kind: 'offline'}};
};

// The limit is ours because axios's means something else on each platform.
// An upload that is still moving starts it again.
const sendInTime = async (
  backend: BackendService,
  request: BackendRequest,
): Promise<CallResult> => {
  const controller = new AbortController();
  const startTimer = () => setTimeout(() => controller.abort(), TIME_LIMIT_MS);
  let timer = startTimer();
  const handleProgress = (fraction: number): void => {
    clearTimeout(timer);
    timer = startTimer();
    request.onUploadProgress?.(fraction);
  };
  try {
    const response = await backend.send({
      ...request,
      signal: controller.signal,
      onUploadProgress: request.form && handleProgress,
    });
    return readResponse(response, request);
  } catch {
    return {error: {kind: controller.signal.aborted ? 'timeout' : 'offline'}};
  } finally {
    clearTimeout(timer);
  }
};

/** A server without its database leaves only saved data, as no server does. */
const reachAfter = (error: ApiError | undefined, reading: boolean): Reach => {
  if (error?.kind !== 'refused') {
    return error?.kind ?? 'online';
  }
  return reading && error.status === 503 ? 'offline' : 'online';
};

/** The one way to the server, for RTK Query's endpoints and the feeds alike. */
export const callBackend =
  ({sendKey, ...request}: ApiRequest): AppThunk<Promise<CallResult>> =>
  async (dispatch, getState, {services}) => {
    const {session, device} = getState();
    const result = await sendInTime(services.backend, {
      ...request,
      headers: {
        'Accept-Language': device.language,
        ...(session.token && {Authorization: `Bearer ${session.token}`}),
        ...(sendKey && {'Idempotency-Key': sendKey}),
      },
    });
    const {error} = result;
    const reading = (request.method ?? 'GET') === 'GET';
    dispatch(reachChanged(reachAfter(error, reading)));
    if (
      error?.kind === 'refused' &&
      error.status === 401 &&
      getState().session.token === session.token
    ) {
      if (getState().session.maybeDeleted) {
        dispatch(signedOut(selectUserId(getState())));
        return result;
      }
      dispatch(sessionLapsed());
      // Reads also happen unasked, and must not put sign-in in the player's way.
      if (!reading) {
        dispatch(signInNeeded());
      }
    }
    return result;
  };
