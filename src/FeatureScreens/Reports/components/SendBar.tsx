import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {selectSignedIn} from '../../../../features/session/SessionSlice';
import {useAppSelector} from '../../../../redux/hooks';
import ActionBar from '../../../UIElements/ActionBar';
import Banner from '../../../UIElements/Banner';
import Button from '../../../UIElements/Button';
import Label from '../../../UIElements/Label';
import ProgressLine from '../../../UIElements/ProgressLine';
import type {ReportForm} from '../useReportForm';

interface SendBarProps {
  form: ReportForm;
  onSend: () => void;
}

const SendBar = ({form, onSend}: SendBarProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const signedIn = useAppSelector(selectSignedIn);
  return (
    <ActionBar>
      {!!form.failure && (
        <>
          <Banner tone="danger" text={form.failure} />
          <Label variant="meta" muted centered>
            {t('reports.form.saved')}
          </Label>
        </>
      )}
      {form.isSubmitting && form.values.images.length > 0 && (
        <ProgressLine
          label={t('reports.form.uploading')}
          fraction={form.progress}
        />
      )}
      {signedIn ? (
        <Button
          icon="send"
          label={t('reports.form.send')}
          busy={form.isSubmitting}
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

export default SendBar;
