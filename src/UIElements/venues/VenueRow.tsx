import sumBy from 'lodash/sumBy';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {gameTotals} from '../../../core/venues/MachineTotal';
import {deviceClock, openState} from '../../../core/venues/OpeningHours';
import type {Venue} from '../../../core/venues/Venue';
import {selectGames} from '../../../features/catalogue/CatalogueSelectors';
import {useAppSelector} from '../../../redux/hooks';
import useFormats from '../../Hooks/useFormats';
import useHoursWords from '../../Hooks/useHoursWords';
import useLargeText from '../../Hooks/useLargeText';
import useTheme from '../../Hooks/useTheme';
import {RADIUS, SPACE} from '../../styles/Theme';
import {themedStyles} from '../../styles/ThemedStyles';
import Label from '../Label';
import Tappable from '../Tappable';
import GameRing from './GameRing';

interface VenueRowProps {
  venue: Venue;
  /** Null when there is nowhere to measure from. */
  km: number | null;
  /** From `useNow`. */
  now: Date;
  rank?: number;
  /** Counts these games alone. */
  gameIds?: readonly string[];
  onPress: (venue: Venue) => void;
}

const VenueRow = ({
  venue,
  km,
  now,
  rank,
  gameIds = [],
  onPress,
}: VenueRowProps) => {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const formats = useFormats();
  const words = useHoursWords();
  const large = useLargeText();
  const totals = gameTotals(venue, useAppSelector(selectGames), gameIds);
  const count = sumBy(totals, 'count');
  const open = words.open(openState(venue.hours, deviceClock(now)));

  return (
    <Tappable
      testID="venue-row"
      onPress={() => onPress(venue)}
      style={styles.row}>
      {rank !== undefined && (
        <Label variant="tag" color={theme.text3} centered style={styles.rank}>
          {rank}
        </Label>
      )}
      <GameRing totals={totals} />
      <View style={styles.texts}>
        <View style={!large && styles.heading}>
          <Label
            variant="cardTitle"
            numberOfLines={2}
            testID="venue-name"
            style={!large && styles.name}>
            {venue.name}
          </Label>
          {km !== null && (
            <View style={styles.distance}>
              <Label variant="rowFigure" testID="venue-km">
                {formats.km(km)}
              </Label>
              <Label variant="tag" color={theme.text3}>
                {t('venues.km')}
              </Label>
            </View>
          )}
        </View>
        <View style={styles.status}>
          <View
            style={[styles.dot, {backgroundColor: theme[open.tone].solid}]}
          />
          <Label variant="meta" muted numberOfLines={large ? 2 : 1}>
            <Label variant="meta" color={theme[open.tone].text}>
              {open.now}
            </Label>
            {open.next && ` · ${open.next}`}
          </Label>
        </View>
        <Label variant="meta" color={theme.text3} numberOfLines={1}>
          {[
            count ? t('venues.machineCount', {count}) : t('venues.noMachines'),
            ...totals.map(({game}) => game.name),
          ].join(' · ')}
        </Label>
      </View>
    </Tappable>
  );
};

const useStyles = themedStyles(theme => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACE.between,
    paddingVertical: 10,
    backgroundColor: theme.tile,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: theme.softBorder,
  },
  rank: {minWidth: 16, flexShrink: 0, marginHorizontal: -4},
  texts: {flex: 1, gap: 1},
  status: {flexDirection: 'row', alignItems: 'center', gap: 5},
  dot: {width: 6, height: 6, borderRadius: 3},
  heading: {flexDirection: 'row', alignItems: 'baseline', gap: 8},
  name: {flex: 1},
  distance: {flexDirection: 'row', alignItems: 'baseline', gap: 2},
}));

export default memo(VenueRow);
