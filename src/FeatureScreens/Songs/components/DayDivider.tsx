import {View} from 'react-native';
import {themedStyles} from '../../../styles/ThemedStyles';
import Label from '../../../UIElements/Label';
import useSongWords from '../useSongWords';

interface DayDividerProps {
  day: string;
  today: string;
}

const DayDivider = ({day, today}: DayDividerProps) => {
  const {t, weekday} = useSongWords();
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <Label variant="eyebrow" role="heading" muted>
        {day === today ? t('songs.today') : weekday(day)}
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
