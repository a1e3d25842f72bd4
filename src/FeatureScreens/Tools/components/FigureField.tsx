import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import Field from '../../../UIElements/Field';

interface FigureFieldProps extends ComponentProps<typeof Field> {
  /** How many may be typed, which chooses the keypad. */
  decimals: number;
}

const FigureField = ({decimals, ...rest}: FigureFieldProps) => (
  <Field
    inputMode={decimals ? 'decimal' : 'numeric'}
    enterKeyHint="done"
    autoComplete="off"
    clearButtonMode="while-editing"
    maxLength={20}
    style={!!rest.value && styles.figure}
    {...rest}
  />
);

const styles = StyleSheet.create({figure: {fontWeight: '800'}});

export default FigureField;
