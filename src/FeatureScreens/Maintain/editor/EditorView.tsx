import {
  StackActions,
  useNavigation,
  type NavigationAction,
} from '@react-navigation/native';
import type {FormikValues} from 'formik';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {Fact} from '../../../../core/editing/Facts';
import type {Editable} from '../../../../features/maintain/forms/RecordForm';
import type {SchemaForm} from '../../../Hooks/useSchemaForm';
import useToast from '../../../Hooks/useToast';
import ActionBar from '../../../UIElements/ActionBar';
import Banner from '../../../UIElements/Banner';
import Button from '../../../UIElements/Button';
import ConfirmSheet from '../../../UIElements/ConfirmSheet';
import OfflineBanner from '../../../UIElements/OfflineBanner';
import Page from '../../../UIElements/Page';
import PushedHeader from '../../../UIElements/PushedHeader';
import RoundButton from '../../../UIElements/RoundButton';
import ConflictSheet from './ConflictSheet';
import FaultScroll from './FaultScroll';
import RemovalSheet, {type Removal} from './RemovalSheet';
import useLeaving from './useLeaving';
import useRecordEditor, {type EditorOptions} from './useRecordEditor';

export interface EditorViewProps<
  Item extends Editable,
  Values extends FormikValues,
  Input,
> extends EditorOptions<Item, Values, Input> {
  title: string;
  describe: (values: Values) => Fact[];
  /** Names the record and what goes with it; left out where none can be deleted. */
  removal?: (stored: Item) => Removal;
  /** Where a new record leads; back if left out. */
  afterCreate?: (id: string) => NavigationAction;
  children: (form: SchemaForm<Values>, stored: Item | undefined) => ReactNode;
}

const EditorView = <Item extends Editable, Values extends FormikValues, Input>({
  title,
  describe,
  removal,
  afterCreate,
  children,
  ...options
}: EditorViewProps<Item, Values, Input>) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [deleting, setDeleting] = useState(false);

  const isShownBelow = (id: string): boolean =>
    Object.values(navigation.getState()?.routes.at(-2)?.params ?? {}).includes(
      id,
    );

  const editor = useRecordEditor(options, (outcome, {id}) => {
    const deleted = outcome === 'deleted';
    toast.show(
      'success',
      t(`maintain.editor.${deleted ? 'deleted' : 'saved'}`),
    );
    leave(
      outcome === 'created' && afterCreate
        ? afterCreate(id)
        : StackActions.pop(deleted && isShownBelow(id) ? 2 : 1),
    );
  });
  const {form, stored, meanwhile, conflict, warning} = editor;
  const {asked, stay, leave} = useLeaving(form.dirty);
  const doomed = deleting && stored && removal?.(stored);

  const handleSave = (): void => {
    Keyboard.dismiss();
    form.submitForm();
  };

  return (
    <Page>
      <PushedHeader title={title}>
        {stored && removal && (
          <RoundButton
            look="danger"
            icon="trash-can-outline"
            label={t('common.delete')}
            disabled={form.isSubmitting}
            onPress={() => setDeleting(true)}
          />
        )}
      </PushedHeader>
      <FaultScroll
        submitCount={form.submitCount}
        submitting={form.isSubmitting}>
        <OfflineBanner />
        {children(form, stored)}
      </FaultScroll>
      <ActionBar>
        {meanwhile && (
          <Banner tone="warning" text={t(`maintain.meanwhile.${meanwhile}`)}>
            {meanwhile === 'deleted' && (
              <RoundButton
                look="bare"
                icon="history"
                label={t('maintain.history.title')}
                onPress={() => navigation.navigate('History')}
              />
            )}
          </Banner>
        )}
        {!!form.failure && meanwhile !== 'changed' && (
          <Banner tone="danger" text={form.failure} />
        )}
        {meanwhile === 'changed' ? (
          <Button
            icon="compare-horizontal"
            label={t('maintain.conflict.review')}
            onPress={() => editor.review(stored)}
          />
        ) : (
          <Button
            icon="check"
            label={t(meanwhile ? 'maintain.editor.saveAsNew' : 'common.save')}
            busy={form.isSubmitting}
            disabled={!stored && !options.create}
            onPress={handleSave}
          />
        )}
      </ActionBar>

      {asked ? (
        <ConfirmSheet
          question={t('maintain.editor.discardQuestion')}
          consequence={t('maintain.editor.discardLine')}
          confirmLabel={t('maintain.editor.discard')}
          cancelLabel={t('maintain.editor.keepEditing')}
          onConfirm={() => leave(asked)}
          onClose={stay}
        />
      ) : conflict ? (
        <ConflictSheet
          conflict={conflict}
          describe={describe}
          onResolve={joined => editor.resolve(conflict.theirs, joined)}
          onClose={() => editor.review(undefined)}
        />
      ) : warning ? (
        <ConfirmSheet
          look="solid"
          question={t('maintain.twin.question')}
          consequence={warning}
          confirmLabel={t('maintain.twin.saveAnyway')}
          cancelLabel={t('maintain.editor.keepEditing')}
          onConfirm={() => editor.answerWarning(true)}
          onClose={() => editor.answerWarning(false)}
        />
      ) : (
        doomed && (
          <RemovalSheet
            {...doomed}
            onConfirm={() => editor.remove().then(() => setDeleting(false))}
            onClose={() => setDeleting(false)}
          />
        )
      )}
    </Page>
  );
};

export default EditorView;
