import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useFormats from '../../../Hooks/useFormats';
import {themedStyles} from '../../../styles/ThemedStyles';
import Label from '../../../UIElements/Label';

interface DayDividerProps {
  day: string;
  today: string;
}

const DayDivider = ({day, today}: DayDividerProps) => {
  const {t} = useTranslation();
  const {longDay} = useFormats();
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <Label variant="eyebrow" role="heading" muted>
        {day === today ? t('common.today') : longDay(day)}
      </Label>
      <View style={styles.rule} />
    </View>
  );
};

const useStyles = themedStyles(theme => ({
  divider: {flexDirection: 'row', alignItems: 'center', gap: 10, paddingTop: 6},
  rule: {flex: 1, height: 1, backgroundColor: theme.border},
}));

export default DayDivider;
