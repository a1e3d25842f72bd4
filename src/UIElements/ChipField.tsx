import {StyleSheet, View} from 'react-native';
import FieldFrame, {type FieldFrameProps} from './FieldFrame';
import FilterChip from './FilterChip';

interface ChipFieldProps<Value> extends Omit<FieldFrameProps, 'children'> {
  choices: readonly Value[];
  nameOf: (value: Value) => string;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of a few choices, all in view. */
const ChipField = <Value extends string>({
  choices,
  nameOf,
  value,
  onChange,
  ...frame
}: ChipFieldProps<Value>) => (
  <FieldFrame {...frame}>
    <View role="radiogroup" aria-label={frame.label} style={styles.chips}>
      {choices.map(choice => (
        <FilterChip
          key={choice}
          role="radio"
          label={nameOf(choice)}
          active={choice === value}
          onPress={() => onChange(choice)}
        />
      ))}
    </View>
  </FieldFrame>
);

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
});

export default ChipField;
