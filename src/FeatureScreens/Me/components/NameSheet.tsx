import {useTranslation} from 'react-i18next';
import {profileSchema} from '../../../../core/accounts/AccountSchema';
import {renameUser} from '../../../../features/session/SessionThunks';
import {useAppDispatch} from '../../../../redux/hooks';
import useSchemaForm from '../../../Hooks/useSchemaForm';
import Banner from '../../../UIElements/Banner';
import Button from '../../../UIElements/Button';
import Field from '../../../UIElements/Field';
import Sheet from '../../../UIElements/Sheet';

interface NameSheetProps {
  name: string;
  onClose: () => void;
}

const NameSheet = ({name, onClose}: NameSheetProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const form = useSchemaForm({
    schema: profileSchema,
    initialValues: {displayName: name},
    onSubmit: ({displayName}) =>
      dispatch(renameUser(displayName)).then(onClose),
  });

  return (
    <Sheet
      title={t('me.rename')}
      onClose={onClose}
      footer={
        <>
          {!!form.failure && <Banner tone="danger" text={form.failure} />}
          <Button
            label={t('common.save')}
            busy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }>
      <Field
        label={t('me.name')}
        hint={t('me.nameHint')}
        autoComplete="nickname"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
        {...form.bind('displayName')}
      />
    </Sheet>
  );
};

export default NameSheet;
