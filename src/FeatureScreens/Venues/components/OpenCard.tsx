import compact from 'lodash/compact';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {distanceKm} from '../../../../core/venues/Geography';
import {
  deviceClock,
  foreignClock,
  hasHours,
  openState,
} from '../../../../core/venues/OpeningHours';
import type {Venue} from '../../../../core/venues/Venue';
import {selectOrigin} from '../../../../features/venues/OriginSlice';
import {useAppSelector} from '../../../../redux/hooks';
import useFormats from '../../../Hooks/useFormats';
import useHoursWords from '../../../Hooks/useHoursWords';
import Card from '../../../UIElements/Card';
import Icon, {type IconName} from '../../../UIElements/Icon';
import Label from '../../../UIElements/Label';
import Tag from '../../../UIElements/Tag';

interface OpenCardProps {
  venue: Venue;
  now: Date;
}

/** Whether it is worth going now: the open badge, the time there and the distance. */
const OpenCard = ({venue, now}: OpenCardProps) => {
  const {t} = useTranslation();
  const formats = useFormats();
  const words = useHoursWords();
  const origin = useAppSelector(selectOrigin);
  const {hours} = venue;
  const here = words.open(openState(hours, deviceClock(now)));
  const clock = hasHours(hours) ? foreignClock(venue.timeZone, now) : null;
  const there = clock && words.open(openState(hours, clock));

  const renderFact = (icon: IconName, ...lines: string[]) => (
    <View style={styles.fact}>
      <Icon name={icon} size={18} />
      <Label variant="meta" muted>
        {lines.join('\n')}
      </Label>
    </View>
  );

  return (
    <Card testID="open-state">
      <View style={styles.state}>
        <Tag icon="clock-outline" tone={here.tone} label={here.now} />
        {!!here.next && <Label variant="chip">{here.next}</Label>}
        {clock && (
          <Label variant="meta" muted>
            {t('venues.hours.byDevice')}
          </Label>
        )}
      </View>
      {there &&
        renderFact(
          'earth',
          t('venues.hours.there', {
            day: formats.weekday(clock.weekday),
            time: clock.time,
          }),
          compact([there.now, there.next]).join(' · '),
        )}
      {origin &&
        origin.label !== venue.name &&
        renderFact(
          'navigation-variant-outline',
          t(`venues.detail.${origin.label ? 'fromPlace' : 'fromYou'}`, {
            km: formats.km(distanceKm(origin, venue)),
            place: origin.label,
          }),
        )}
    </Card>
  );
};

const styles = StyleSheet.create({
  state: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 6,
  },
  fact: {flexDirection: 'row', gap: 8},
});

export default OpenCard;
