import type {AppThunk} from '../../redux/store';

/**
 * Signs out of every portal, and tells whether that worked. It runs before
 * the browser opens, after it closes, and at start-up in case of a crash.
 */
export const erasePortalSessions =
  (): AppThunk<Promise<boolean>> =>
  (_dispatch, _getState, {services}) =>
    services.webView.eraseSiteData().then(
      () => true,
      () => false,
    );
