import type {AppThunk} from '../../redux/store';
import {siteDataErased} from './PortalsSlice';

/** Signs out of every portal, and tells whether that worked. */
export const erasePortalSessions =
  (): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, {services}) =>
    services.webView.eraseSiteData().then(
      () => {
        dispatch(siteDataErased());
        return true;
      },
      () => false,
    );

/**
 * For start-up, in case the app ended with the browser open. Erasing loads
 * Android's web engine on the main thread, which other launches are spared.
 */
export const eraseLeftoverSessions = (): AppThunk => (dispatch, getState) => {
  if (!getState().portals.erased) {
    dispatch(erasePortalSessions());
  }
};
