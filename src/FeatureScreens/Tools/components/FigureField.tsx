import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import Field from '../../../UIElements/Field';

interface FigureFieldProps extends ComponentProps<typeof Field> {
  /** How many may be typed, which chooses the keypad. */
  decimals: number;
}

/** A number that is usually replaced whole, so a tap selects it. */
const FigureField = ({decimals, ...rest}: FigureFieldProps) => (
  <Field
    inputMode={decimals ? 'decimal' : 'numeric'}
    enterKeyHint="done"
    autoComplete="off"
    selectTextOnFocus
    maxLength={20}
    style={!!rest.value && styles.figure}
    {...rest}
  />
);

const styles = StyleSheet.create({figure: {fontWeight: '800'}});

export default FigureField;
