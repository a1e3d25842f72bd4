import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {FieldBinding} from '../../../Hooks/useSchemaForm';
import {GAME_COLORS} from '../../../styles/GameColors';
import {SPACE} from '../../../styles/Theme';
import {themedStyles} from '../../../styles/ThemedStyles';
import Tappable from '../../../UIElements/Tappable';
import EditorField from './EditorField';

const ColorField = (field: FieldBinding) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const label = t('maintain.fields.color');

  return (
    <View style={styles.field}>
      <EditorField label={label} autoCapitalize="characters" {...field} />
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {GAME_COLORS.map(color => {
          const active = color === field.value.toUpperCase();
          return (
            <Tappable
              key={color}
              role="radio"
              aria-checked={active}
              aria-label={color}
              onPress={() => field.onChangeText(color)}
              style={styles.target}>
              <View style={[styles.ring, active && styles.activeRing]}>
                <View style={[styles.swatch, {backgroundColor: color}]} />
              </View>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = themedStyles(theme => ({
  field: {gap: 8},
  swatches: {flexDirection: 'row', flexWrap: 'wrap'},
  target: {
    width: '16.6%',
    height: SPACE.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {padding: 3, borderRadius: 14, borderWidth: 2, borderColor: theme.page},
  activeRing: {borderColor: theme.text},
  swatch: {width: 30, height: 30, borderRadius: 9},
}));

export default ColorField;
