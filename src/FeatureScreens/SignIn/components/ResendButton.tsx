import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRequestCodeMutation} from '../../../../features/session/AccountApi';
import useNow from '../../../Hooks/useNow';
import useToast from '../../../Hooks/useToast';
import Button from '../../../UIElements/Button';

const WAIT_SECONDS = 30;

interface ResendButtonProps {
  email: string;
  onSent: () => void;
}

const ResendButton = ({email, onSent}: ResendButtonProps) => {
  const {t} = useTranslation();
  const toast = useToast();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(Date.now);
  const [requestCode, {isLoading}] = useRequestCodeMutation();
  const seconds =
    WAIT_SECONDS - Math.max(0, Math.floor((now.getTime() - sentAt) / 1000));

  const handlePress = (): Promise<void> =>
    requestCode({email})
      .unwrap()
      .then(() => {
        setSentAt(Date.now());
        toast.show('success', t('signIn.resent'));
        onSent();
      }, toast.showError);

  return (
    <Button
      small
      look={seconds > 0 ? 'plain' : 'soft'}
      icon="refresh"
      label={seconds > 0 ? t('signIn.resendIn', {seconds}) : t('signIn.resend')}
      disabled={seconds > 0}
      busy={isLoading}
      onPress={handlePress}
    />
  );
};

export default ResendButton;
