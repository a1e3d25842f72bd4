import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {selectSignedIn} from '../../../../features/session/SessionSlice';
import {useAppSelector} from '../../../../redux/hooks';
import ActionBar from '../../../UIElements/ActionBar';
import Banner from '../../../UIElements/Banner';
import Button from '../../../UIElements/Button';
import Label from '../../../UIElements/Label';
import ProgressLine from '../../../UIElements/ProgressLine';

interface SendBarProps {
  failure: string | undefined;
  sending: boolean;
  /** Of the pictures' upload, if there are any. */
  progress: number | undefined;
  disabled: boolean;
  onSend: () => void;
}

const SendBar = ({
  failure,
  sending,
  progress,
  disabled,
  onSend,
}: SendBarProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const signedIn = useAppSelector(selectSignedIn);
  return (
    <ActionBar>
      {!!failure && (
        <>
          <Banner tone="danger" text={failure} />
          <Label variant="meta" muted centered>
            {t('reports.form.saved')}
          </Label>
        </>
      )}
      {sending && progress !== undefined && (
        <ProgressLine label={t('reports.form.uploading')} fraction={progress} />
      )}
      {signedIn ? (
        <Button
          icon="send"
          label={t('reports.form.send')}
          busy={sending}
          disabled={disabled}
          onPress={onSend}
        />
      ) : (
        <Button
          icon="login"
          label={t('reports.form.signInToSend')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </ActionBar>
  );
};

export default memo(SendBar);
