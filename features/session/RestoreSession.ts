import type {AppStore} from '../../redux/store';
import type {TokenService} from '../../services/TokenService';
import {showStorageFull} from '../toast/ToastSlice';
import {sessionLapsed, signedIn} from './SessionSlice';

/** Signs in from the phone alone, then keeps the token service up to date. */
export const restoreSession = async (
  {dispatch, getState, subscribe}: AppStore,
  tokens: TokenService,
): Promise<void> => {
  let saved = await tokens.read().catch(() => null);
  dispatch(
    saved
      ? signedIn({token: saved, user: getState().lastUser.user})
      : sessionLapsed(),
  );

  let writes = Promise.resolve();
  subscribe(() => {
    const {token} = getState().session;
    if (token !== saved) {
      saved = token;
      writes = writes
        .then(() => (token ? tokens.write(token) : tokens.clear()))
        .catch(() => {
          dispatch(showStorageFull());
        });
    }
  });
};
