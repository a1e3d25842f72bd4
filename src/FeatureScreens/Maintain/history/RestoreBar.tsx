import {useNavigation} from '@react-navigation/native';
import {nanoid} from '@reduxjs/toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  canRestore,
  effectOf,
  type HistoryEntry,
} from '../../../../core/history/History';
import {syncFeed} from '../../../../features/catalogue/CatalogueThunks';
import {useRestoreEntryMutation} from '../../../../features/maintain/HistoryApi';
import {useAppDispatch} from '../../../../redux/hooks';
import useToast from '../../../Hooks/useToast';
import ActionBar from '../../../UIElements/ActionBar';
import Banner from '../../../UIElements/Banner';
import Button from '../../../UIElements/Button';
import ConfirmSheet from '../../../UIElements/ConfirmSheet';

interface RestoreBarProps {
  entry: HistoryEntry;
}

/** Undoes an entry, after saying what that does. */
const RestoreBar = ({entry}: RestoreBarProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [restoreEntry, {isLoading}] = useRestoreEntryMutation();
  const [sendKey] = useState(() => nanoid());
  const [asking, setAsking] = useState(false);
  const verb = entry.change?.before ? 'restore' : 'undo';
  const label = t(
    `maintain.restore.${entry.action === 'import' ? 'undoImport' : verb}`,
  );

  const handleRestore = async (): Promise<void> => {
    const {restored, skipped} = await restoreEntry({id: entry.id, sendKey})
      .unwrap()
      .finally(() => {
        dispatch(syncFeed(entry.kind));
      });
    toast.show(
      'success',
      entry.change
        ? t('maintain.restore.done')
        : t('maintain.restore.doneCounts', {restored, skipped}),
    );
    // A long undo can end after its screen was left.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <ActionBar>
      {canRestore(entry) ? (
        <Button
          icon="restore"
          label={label}
          busy={isLoading}
          onPress={() => setAsking(true)}
        />
      ) : (
        <Banner tone="neutral" text={t('maintain.restore.tooLate')} />
      )}
      {asking && (
        <ConfirmSheet
          look={entry.added ? 'danger' : 'solid'}
          question={t('maintain.restore.question')}
          consequence={t(`maintain.restore.effects.${effectOf(entry)}`)}
          confirmLabel={label}
          onConfirm={handleRestore}
          onClose={() => setAsking(false)}
        />
      )}
    </ActionBar>
  );
};

export default RestoreBar;
