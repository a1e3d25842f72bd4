import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RADIUS, SPACE} from '../../../styles/Theme';
import {themedStyles} from '../../../styles/ThemedStyles';
import FieldFrame from '../../../UIElements/FieldFrame';
import Icon from '../../../UIElements/Icon';
import Label from '../../../UIElements/Label';
import OptionSheet, {type Option} from '../../../UIElements/OptionSheet';
import Tappable from '../../../UIElements/Tappable';
import {FaultSpot} from '../editor/FaultScroll';

interface PickerFieldProps<Value extends string> {
  label: string;
  hint?: string;
  error?: string;
  options: Option<Value>[];
  value: string;
  onChange: (value: Value) => void;
}

/** A field that opens a sheet of options. */
const PickerField = <Value extends string>({
  options,
  value,
  onChange,
  ...frame
}: PickerFieldProps<Value>) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const [picking, setPicking] = useState(false);
  const chosen = options.find(option => option.value === value);
  const shown = chosen?.label ?? t('maintain.editor.choose');

  return (
    <FaultSpot faulty={!!frame.error}>
      <FieldFrame {...frame}>
        <Tappable
          aria-label={t('maintain.fact', {label: frame.label, value: shown})}
          onPress={() => setPicking(true)}
          style={[styles.box, !!frame.error && styles.invalid]}>
          {!!chosen?.dot && (
            <View style={[styles.dot, {backgroundColor: chosen.dot}]} />
          )}
          <Label muted={!chosen} style={styles.value}>
            {shown}
          </Label>
          <Icon name="chevron-down" />
        </Tappable>
      </FieldFrame>
      {picking && (
        <OptionSheet
          title={frame.label}
          options={options}
          chosen={chosen ? [chosen.value] : []}
          onChange={([picked]) => onChange(picked)}
          onClose={() => setPicking(false)}
        />
      )}
    </FaultSpot>
  );
};

const useStyles = themedStyles(theme => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACE.card,
    paddingVertical: 8,
    backgroundColor: theme.inset,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.border,
  },
  invalid: {borderColor: theme.danger.solid},
  dot: {width: 12, height: 12, borderRadius: 6},
  value: {flex: 1, fontSize: 16},
}));

export default PickerField;
