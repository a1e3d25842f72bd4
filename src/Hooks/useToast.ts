import {useMemo} from 'react';
import {
  showError,
  showToast,
  type Toast,
} from '../../features/toast/ToastSlice';
import {useAppDispatch} from '../../redux/hooks';

interface Toaster {
  show(tone: Toast['tone'], text: Toast['text']): void;
  /** Tells why a call to the server failed. */
  showError(error: unknown): void;
}

const useToast = (): Toaster => {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      show: (tone, text) => dispatch(showToast({tone, text})),
      showError: error => dispatch(showError(error)),
    }),
    [dispatch],
  );
};

export default useToast;
