import {useState} from 'react';
import {View} from 'react-native';
import {inputBox} from '../styles/InputBox';
import {SPACE} from '../styles/Theme';
import {themedStyles} from '../styles/ThemedStyles';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import Label from './Label';
import OptionSheet, {type Option} from './OptionSheet';
import Tappable from './Tappable';

export interface SelectFieldProps<Value extends string> {
  label: string;
  hint?: string;
  error?: string;
  options: Option<Value>[];
  value: string;
  /** Shown while nothing is chosen. */
  placeholder?: string;
  onChange: (value: Value) => void;
}

/** A field that opens a sheet of options. */
const SelectField = <Value extends string>({
  options,
  value,
  placeholder = '',
  onChange,
  ...frame
}: SelectFieldProps<Value>) => {
  const styles = useStyles();
  const [picking, setPicking] = useState(false);
  const chosen = options.find(option => option.value === value);
  const shown = chosen?.label ?? placeholder;

  return (
    <>
      <FieldFrame {...frame}>
        <Tappable
          aria-label={`${frame.label}: ${shown}`}
          onPress={() => setPicking(true)}
          style={[styles.box, styles.opener, !!frame.error && styles.invalid]}>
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
    </>
  );
};

const useStyles = themedStyles(theme => ({
  ...inputBox(theme),
  opener: {
    minHeight: 50,
    gap: 10,
    paddingHorizontal: SPACE.card,
    paddingVertical: 8,
  },
  dot: {width: 12, height: 12, borderRadius: 6},
  value: {flex: 1, fontSize: 16},
}));

export default SelectField;
