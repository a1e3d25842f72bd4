import {useTranslation} from 'react-i18next';
import SelectField, {
  type SelectFieldProps,
} from '../../../UIElements/SelectField';
import {FaultSpot} from '../editor/FaultScroll';

/** A SelectField that the editor scrolls to when it is at fault. */
const PickerField = <Value extends string>(field: SelectFieldProps<Value>) => {
  const {t} = useTranslation();
  return (
    <FaultSpot faulty={!!field.error}>
      <SelectField placeholder={t('maintain.editor.choose')} {...field} />
    </FaultSpot>
  );
};

export default PickerField;
