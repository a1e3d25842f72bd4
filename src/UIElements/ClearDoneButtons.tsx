import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../styles/Theme';
import Button from './Button';

interface ClearDoneButtonsProps {
  clearable: boolean;
  onClear: () => void;
  onDone: () => void;
}

/** The foot of a filter's sheet. */
const ClearDoneButtons = ({
  clearable,
  onClear,
  onDone,
}: ClearDoneButtonsProps) => {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        look="plain"
        label={t('common.clear')}
        disabled={!clearable}
        onPress={onClear}
        style={styles.button}
      />
      <Button label={t('common.done')} onPress={onDone} style={styles.button} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACE.between},
  button: {flex: 1},
});

export default ClearDoneButtons;
