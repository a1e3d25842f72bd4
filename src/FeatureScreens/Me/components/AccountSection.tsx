import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {selectUnsentCount} from '../../../../features/reports/DraftsSlice';
import {
  deleteAccount,
  signOut,
} from '../../../../features/session/SessionThunks';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import useToast from '../../../Hooks/useToast';
import Card from '../../../UIElements/Card';
import ConfirmSheet from '../../../UIElements/ConfirmSheet';
import Section from '../../../UIElements/Section';
import SettingRow from '../../../UIElements/SettingRow';

const AccountSection = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const unsent = useAppSelector(selectUnsentCount);
  const [asking, setAsking] = useState<'signOut' | 'delete' | null>(null);

  const handleSignOut = (): void => {
    dispatch(signOut());
    toast.show('success', t('me.signedOut'));
  };

  const handleDelete = async (): Promise<void> => {
    await dispatch(deleteAccount());
    toast.show('success', t('me.deleted'));
  };

  return (
    <Section title={t('me.account')}>
      <Card flush>
        <SettingRow
          icon="logout"
          tone="neutral"
          title={t('me.signOut')}
          onPress={unsent ? () => setAsking('signOut') : handleSignOut}
        />
        <SettingRow
          icon="trash-can-outline"
          tone="danger"
          title={t('me.delete')}
          onPress={() => setAsking('delete')}
        />
      </Card>
      {asking === 'signOut' && (
        <ConfirmSheet
          question={t('me.signOutQuestion')}
          consequence={t('me.signOutLine', {count: unsent})}
          confirmLabel={t('me.signOut')}
          onConfirm={handleSignOut}
          onClose={() => setAsking(null)}
        />
      )}
      {asking === 'delete' && (
        <ConfirmSheet
          question={t('me.deleteQuestion')}
          consequence={t('me.deleteLine')}
          confirmLabel={t('me.delete')}
          onConfirm={handleDelete}
          onClose={() => setAsking(null)}
        />
      )}
    </Section>
  );
};

export default AccountSection;
