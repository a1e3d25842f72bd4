import {useState} from 'react';
import {RADIUS, SPACE} from '../../../styles/Theme';
import {themedStyles} from '../../../styles/ThemedStyles';
import FieldFrame from '../../../UIElements/FieldFrame';
import Icon from '../../../UIElements/Icon';
import Label from '../../../UIElements/Label';
import OptionSheet, {type Option} from '../../../UIElements/OptionSheet';
import Tappable from '../../../UIElements/Tappable';

interface SelectFieldProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const SelectField = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>) => {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const shown = options.find(option => option.value === value)?.label;
  return (
    <FieldFrame label={label}>
      <Tappable
        aria-label={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={styles.box}>
        <Label variant="cardTitle" style={styles.text}>
          {shown}
        </Label>
        <Icon name="chevron-down" />
      </Tappable>
      {open && (
        <OptionSheet
          title={label}
          options={options}
          chosen={[value]}
          onChange={([chosen]) => onChange(chosen)}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
};

const useStyles = themedStyles(theme => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.card,
    backgroundColor: theme.inset,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.border,
  },
  text: {flex: 1},
}));

export default SelectField;
