import {useNavigation} from '@react-navigation/native';
import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {machineTotal} from '../../../../core/venues/MachineTotal';
import {selectVenuesById} from '../../../../features/catalogue/CatalogueSelectors';
import {selectLatestVenues} from '../../../../features/maintain/MaintainSelectors';
import {useAppSelector} from '../../../../redux/hooks';
import useFormats from '../../../Hooks/useFormats';
import useSavedPlaceSearch from '../../../Hooks/useSavedPlaceSearch';
import ListCard from '../../../UIElements/ListCard';
import Skeleton from '../../../UIElements/Skeleton';
import Tag from '../../../UIElements/Tag';
import {KIND_ICONS} from '../RecordKinds';
import RecordList, {type SearchedProps} from './RecordList';

const VenueRecords = ({query, whenEmpty}: SearchedProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const formats = useFormats();
  const latest = useAppSelector(selectLatestVenues);
  const byId = useAppSelector(selectVenuesById);
  const search = useSavedPlaceSearch(query !== '');
  const venues = useMemo(
    () =>
      query
        ? search?.(query, Infinity).flatMap(
            ({venueId = ''}) => byId.get(venueId) ?? [],
          )
        : latest,
    [byId, latest, query, search],
  );

  return (
    <RecordList
      query={query}
      whenEmpty={venues ? whenEmpty : <Skeleton />}
      items={venues ?? []}
      renderCard={venue => (
        <ListCard
          icon={KIND_ICONS.venues}
          title={venue.name}
          meta={venue.address}
          onPress={() => navigate('VenueEditor', {venueId: venue.id})}>
          <Tag
            tone={venue.machines.length ? 'accent' : 'warning'}
            label={t('venues.machineCount', {count: machineTotal(venue, [])})}
          />
          <Tag icon="update" label={formats.date(venue.updatedAt)} />
        </ListCard>
      )}
    />
  );
};

export default memo(VenueRecords);
