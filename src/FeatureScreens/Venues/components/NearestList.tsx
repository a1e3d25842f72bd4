import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {NearVenue} from '../../../../core/venues/Nearest';
import type {Venue} from '../../../../core/venues/Venue';
import {syncOpenFeeds} from '../../../../features/catalogue/CatalogueThunks';
import {useAppDispatch} from '../../../../redux/hooks';
import useFeed from '../../../Hooks/useFeed';
import Banner from '../../../UIElements/Banner';
import Button, {type Action} from '../../../UIElements/Button';
import EmptyState from '../../../UIElements/EmptyState';
import Entering from '../../../UIElements/Entering';
import FailureView from '../../../UIElements/FailureView';
import Label from '../../../UIElements/Label';
import RoundButton from '../../../UIElements/RoundButton';
import Skeleton from '../../../UIElements/Skeleton';
import VenueRow from '../../../UIElements/venues/VenueRow';
import type {VenueFilter} from '../useVenueFilter';

interface NearestListProps {
  nearest: NearVenue[];
  filter: VenueFilter;
  now: Date;
  /** There is nowhere to measure from yet. */
  locating: boolean;
  /** Asks the player to search a place. */
  prompting: boolean;
  onOpen: (venue: Venue) => void;
}

/** The nearest ten, or whichever state stands in for them. */
const NearestList = ({
  nearest,
  filter,
  now,
  locating,
  prompting,
  onOpen,
}: NearestListProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {items, whole, error} = useFeed('venues');
  const handleRetry = () => dispatch(syncOpenFeeds());
  const reportMissing: Action = {
    icon: 'map-marker-plus-outline',
    label: t('venues.list.reportMissing'),
    onPress: () => navigation.navigate('ReportForm', {category: 'venue'}),
  };

  if (whole && items.length === 0) {
    return (
      <EmptyState
        icon="map-marker-outline"
        title={t('venues.list.noneTitle')}
        line={t('venues.list.noneLine')}
        action={reportMissing}
      />
    );
  }
  if (whole && nearest.length === 0) {
    return (
      <EmptyState
        icon="filter-off-outline"
        title={t('venues.list.noMatchTitle')}
        line={t(
          `venues.list.${filter.openNow ? 'unknownHidden' : 'noMatchLine'}`,
        )}
        action={{label: t('common.clearFilters'), onPress: filter.clear}}
      />
    );
  }
  if (error && nearest.length === 0) {
    return <FailureView error={error} onRetry={handleRetry} />;
  }
  if (locating || nearest.length === 0) {
    return <Skeleton />;
  }

  return (
    <>
      {prompting && (
        <Banner
          tone="accent"
          icon="magnify"
          text={t('venues.location.prompt')}
        />
      )}
      {!whole && (
        <Banner
          tone={error ? 'warning' : 'neutral'}
          text={t(`venues.list.${error ? 'partial' : 'arriving'}`)}>
          {error && (
            <RoundButton
              look="bare"
              icon="refresh"
              label={t('common.retry')}
              onPress={handleRetry}
            />
          )}
        </Banner>
      )}
      {nearest.map(({venue, km}, index) => (
        <Entering key={index} index={index}>
          <VenueRow
            venue={venue}
            km={km}
            now={now}
            rank={index + 1}
            gameIds={filter.gameIds}
            onPress={onOpen}
          />
        </Entering>
      ))}
      {filter.openNow && (
        <Label variant="meta" muted centered>
          {t('venues.list.unknownHidden')}
        </Label>
      )}
      <Button small look="plain" {...reportMissing} />
    </>
  );
};

export default NearestList;
