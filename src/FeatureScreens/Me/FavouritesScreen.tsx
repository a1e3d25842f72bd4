import sortBy from 'lodash/sortBy';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {distanceKm} from '../../../core/venues/Geography';
import type {Venue} from '../../../core/venues/Venue';
import type {ApiError} from '../../../features/api/ApiError';
import {selectVenuesById} from '../../../features/catalogue/CatalogueSelectors';
import {syncFeed} from '../../../features/catalogue/CatalogueThunks';
import {selectFavouriteIds} from '../../../features/favourites/FavouritesSlice';
import {refreshFavourites} from '../../../features/favourites/FavouritesThunks';
import {selectSignedIn} from '../../../features/session/SessionSlice';
import {selectOrigin} from '../../../features/venues/OriginSlice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import useFeed from '../../Hooks/useFeed';
import useNow from '../../Hooks/useNow';
import type {ScreenProps} from '../../Navigators/Routes';
import CardList from '../../UIElements/CardList';
import EmptyState from '../../UIElements/EmptyState';
import FailureView from '../../UIElements/FailureView';
import Label from '../../UIElements/Label';
import Page from '../../UIElements/Page';
import PushedHeader from '../../UIElements/PushedHeader';
import SignInNeededView from '../../UIElements/SignInNeededView';
import Skeleton from '../../UIElements/Skeleton';
import VenueRow from '../../UIElements/venues/VenueRow';

const FavouritesScreen = ({navigation}: ScreenProps<'Favourites'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const feed = useFeed('venues');
  const signedIn = useAppSelector(selectSignedIn);
  const read = useAppSelector(state => state.favourites.venueIds !== null);
  const ids = useAppSelector(selectFavouriteIds);
  const venues = useAppSelector(selectVenuesById);
  const origin = useAppSelector(selectOrigin);
  const [error, setError] = useState<ApiError>();

  const handleRefresh = useCallback(async () => {
    setError(undefined);
    dispatch(syncFeed('venues'));
    setError(await dispatch(refreshFavourites()));
  }, [dispatch]);

  useEffect(() => {
    if (signedIn) {
      handleRefresh();
    }
  }, [handleRefresh, signedIn]);

  const rows = useMemo(
    () =>
      sortBy(
        ids
          .flatMap(id => venues.get(id) ?? [])
          .map(venue => ({venue, km: origin && distanceKm(origin, venue)})),
        'km',
      ),
    [ids, origin, venues],
  );

  const handleOpen = ({id}: Venue): void =>
    navigation.navigate('VenueDetail', {venueId: id});

  const renderNoRows = () => {
    if (!signedIn) {
      return <SignInNeededView />;
    }
    if (read && feed.whole) {
      return (
        <EmptyState
          icon="heart-outline"
          title={t('favourites.emptyTitle')}
          line={t('favourites.emptyLine')}
          action={{
            label: t('favourites.findVenues'),
            icon: 'map-marker-outline',
            onPress: () => navigation.popTo('Tabs', {screen: 'Map'}),
          }}
        />
      );
    }
    const failure = error ?? feed.error;
    return failure ? (
      <FailureView error={failure} onRetry={handleRefresh} />
    ) : (
      <Skeleton />
    );
  };

  return (
    <Page>
      <PushedHeader title={t('favourites.title')} />
      <CardList
        items={rows}
        keyOf={({venue}) => venue.id}
        renderCard={row => <VenueRow {...row} now={now} onPress={handleOpen} />}
        header={
          rows.length > 0 &&
          !!origin?.label && (
            <Label variant="meta" muted style={styles.from}>
              {t('favourites.from', {place: origin.label})}
            </Label>
          )
        }
        whenEmpty={renderNoRows()}
        onRefresh={handleRefresh}
      />
    </Page>
  );
};

const styles = StyleSheet.create({from: {marginBottom: 10}});

export default FavouritesScreen;
