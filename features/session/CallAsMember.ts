import type {AppThunk} from '../../redux/store';
import type {BackendRequest} from '../../services/BackendService';
import {callBackend, type CallResult} from '../api/CallBackend';

/**
 * A call whose answer will be saved on the phone. Gives null for a guest, and
 * when the session ended meanwhile: the answer must not reach the next person.
 */
export const callAsMember =
  (request: BackendRequest): AppThunk<Promise<CallResult | null>> =>
  async (dispatch, getState) => {
    const {token} = getState().session;
    if (!token) {
      return null;
    }
    const result = await dispatch(callBackend(request));
    return getState().session.token === token ? result : null;
  };
