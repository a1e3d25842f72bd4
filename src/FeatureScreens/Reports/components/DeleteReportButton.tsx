import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDeleteReportMutation} from '../../../../features/reports/ReportsApi';
import useToast from '../../../Hooks/useToast';
import ConfirmSheet from '../../../UIElements/ConfirmSheet';
import RoundButton from '../../../UIElements/RoundButton';

interface DeleteReportButtonProps {
  reportId: string;
}

const DeleteReportButton = ({reportId}: DeleteReportButtonProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [deleteReport] = useDeleteReportMutation();
  const [asking, setAsking] = useState(false);

  const handleConfirm = async (): Promise<void> => {
    await deleteReport(reportId).unwrap();
    toast.show('success', t('reports.thread.deleted'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <>
      <RoundButton
        look="danger"
        icon="trash-can-outline"
        label={t('reports.thread.delete')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          question={t('reports.thread.deleteQuestion')}
          consequence={t('reports.thread.deleteLine')}
          confirmLabel={t('common.delete')}
          onConfirm={handleConfirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};

export default DeleteReportButton;
