import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {deviceClock, hasHours} from '../../../../core/venues/OpeningHours';
import {
  MONDAY_FIRST,
  type Venue,
  type Weekday,
} from '../../../../core/venues/Venue';
import useFormats from '../../../Hooks/useFormats';
import useHoursWords from '../../../Hooks/useHoursWords';
import useTheme from '../../../Hooks/useTheme';
import {SPACE} from '../../../styles/Theme';
import {themedStyles} from '../../../styles/ThemedStyles';
import Card from '../../../UIElements/Card';
import Label from '../../../UIElements/Label';
import Section from '../../../UIElements/Section';

interface WeekHoursProps {
  venue: Venue;
  now: Date;
}

const WeekHours = ({venue: {hours, hoursNote}, now}: WeekHoursProps) => {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const formats = useFormats();
  const words = useHoursWords();
  const known = hasHours(hours);

  const renderDay = (day: Weekday) => {
    const today = day === deviceClock(now).weekday;
    const periods = (hours[day] ?? []).map(words.period).join('\n');
    return (
      <View key={day} accessible style={[styles.day, today && styles.today]}>
        <Label
          variant="chip"
          color={today ? theme.accent.text : theme.text2}
          style={styles.name}>
          {formats.weekday(day)}
          {today && ` · ${t('common.today')}`}
        </Label>
        <Label variant="chip" muted={!periods} style={styles.periods}>
          {periods || t('venues.hours.dayOff')}
        </Label>
      </View>
    );
  };

  return known || hoursNote ? (
    <Section title={t('venues.hours.title')}>
      <Card flush>
        {known && MONDAY_FIRST.map(renderDay)}
        {!!hoursNote && (
          <Label muted={known} selectable style={styles.note}>
            {hoursNote}
          </Label>
        )}
      </Card>
    </Section>
  ) : null;
};

const useStyles = themedStyles(theme => ({
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.between,
    paddingHorizontal: SPACE.card,
    paddingVertical: 11,
  },
  today: {backgroundColor: theme.accent.fill},
  name: {flexGrow: 1},
  periods: {textAlign: 'right', fontVariant: ['tabular-nums']},
  note: {paddingHorizontal: SPACE.card, paddingVertical: SPACE.between},
}));

export default WeekHours;
