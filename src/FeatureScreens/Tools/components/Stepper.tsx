import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Label from '../../../UIElements/Label';
import RoundButton from '../../../UIElements/RoundButton';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

const Stepper = ({label, value, min, max, onChange}: StepperProps) => {
  const {t} = useTranslation();
  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <RoundButton
        icon="minus"
        label={t('tools.less', {name: label})}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Label
        variant="rowFigure"
        centered
        aria-live="polite"
        style={styles.value}>
        {value}
      </Label>
      <RoundButton
        icon="plus"
        label={t('tools.more', {name: label})}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center'},
  value: {minWidth: 38},
});

export default Stepper;
