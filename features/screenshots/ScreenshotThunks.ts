import type {View} from 'react-native';
import {message} from '../../core/messages/Message';
import type {AppThunk} from '../../redux/store';
import {showToast} from '../toast/ToastSlice';

/** Saves a picture of the view to the photo library, and tells how that went. */
export const saveScreenshot =
  (view: View, onShutter: () => void): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {services: {capture, photoLibrary}}) => {
    const tell = (outcome: 'saved' | 'denied' | 'failed'): void => {
      dispatch(
        showToast({
          tone: outcome === 'saved' ? 'success' : 'danger',
          text: message(`cabinet.screenshot.${outcome}`),
        }),
      );
    };

    let uri: string | undefined;
    try {
      if (!(await photoLibrary.requestAccess())) {
        return tell('denied');
      }
      onShutter();
      uri = await capture.capture(view);
      await photoLibrary.save(uri);
      tell('saved');
    } catch {
      tell('failed');
    } finally {
      if (uri) {
        capture.release(uri);
      }
    }
  };
