import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {Message} from '../../core/messages/Message';

/** Words a core Message. Text, such as the server's own, passes as it is. */
const useSay = (): ((text: string | Message) => string) => {
  const {t} = useTranslation();
  return useCallback(
    text =>
      typeof text === 'string'
        ? text
        : t(`messages.${text.key}` as string, text.key, {...text.values}),
    [t],
  );
};

export default useSay;
