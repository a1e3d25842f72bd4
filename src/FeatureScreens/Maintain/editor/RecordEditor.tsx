import {useNavigation} from '@react-navigation/native';
import type {FormikValues} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Editable} from '../../../../features/maintain/forms/RecordForm';
import {useAppSelector} from '../../../../redux/hooks';
import useFreshFeed from '../../../Hooks/useFreshFeed';
import MissingRecordView from '../../../UIElements/MissingRecordView';
import EditorView, {type EditorViewProps} from './EditorView';

/** The frame of every editor. It waits for the record, and then never closes the form. */
const RecordEditor = <
  Item extends Editable,
  Values extends FormikValues,
  Input,
>(
  props: EditorViewProps<Item, Values, Input>,
) => {
  const {kind, select, title} = props;
  const {t} = useTranslation();
  const navigation = useNavigation();
  useFreshFeed(kind.feed);
  const ready = useAppSelector(state => !select || !!select(state));
  const [opened, setOpened] = useState(ready);
  if (ready && !opened) {
    setOpened(true);
  }

  return opened ? (
    <EditorView {...props} />
  ) : (
    <MissingRecordView
      kind={kind.feed}
      heading={title}
      icon="delete-outline"
      title={t('maintain.editor.goneTitle')}
      line={t('maintain.editor.restorable')}
      action={{
        label: t('maintain.history.title'),
        icon: 'history',
        onPress: () => navigation.navigate('History'),
      }}
    />
  );
};

export default RecordEditor;
