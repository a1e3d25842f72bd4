import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {newDraft, openDraft} from '../../../features/reports/OpenDraft';
import {selectUserId} from '../../../features/session/SessionSlice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import useToast from '../../Hooks/useToast';
import type {ScreenProps} from '../../Navigators/Routes';
import DraftEditor from './components/DraftEditor';

/** Settles which draft is being written. */
const ReportFormScreen = ({route, navigation}: ScreenProps<'ReportForm'>) => {
  const subject = route.params ?? {};
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const ownerId = useAppSelector(selectUserId);
  const [start, setStart] = useState(() => dispatch(openDraft(subject)));

  // A sign-in takes over a guest's draft, but never another account's.
  if (ownerId && ownerId !== start.ownerId) {
    setStart(start.ownerId ? dispatch(newDraft(subject)) : {...start, ownerId});
  }

  const handleSent = (): void => {
    toast.show('success', t('reports.form.sent'));
    if (navigation.isFocused()) {
      navigation.popTo('MyReports');
    }
  };

  return (
    <DraftEditor
      key={start.id}
      start={start}
      onStartAnother={() => setStart(dispatch(newDraft(subject)))}
      onSent={handleSent}
    />
  );
};

export default ReportFormScreen;
