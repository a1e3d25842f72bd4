import {useNavigation} from '@react-navigation/native';
import {startTransition, useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  frame,
  STREET_ZOOM,
  WIDE_VIEW,
  type Camera,
} from '../../../core/venues/Camera';
import {nearestVenues} from '../../../core/venues/Nearest';
import type {Place, Point, Venue} from '../../../core/venues/Venue';
import {
  placeChosen,
  selectOrigin,
  selectPosition,
  type Origin,
} from '../../../features/venues/OriginSlice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import useFeed from '../../Hooks/useFeed';
import useNow from '../../Hooks/useNow';
import {SPACE} from '../../styles/Theme';
import OfflineBanner from '../../UIElements/OfflineBanner';
import MapButtons from './components/MapButtons';
import NearestList from './components/NearestList';
import NearestSheet from './components/NearestSheet';
import PlaceSearch from './components/PlaceSearch';
import VenueFilterBar from './components/VenueFilterBar';
import VenueMap from './components/VenueMap';
import useLocation from './useLocation';
import useMapCamera from './useMapCamera';
import useMapLayout from './useMapLayout';
import useVenueFilter from './useVenueFilter';

// Fitting all ten would crowd the nearest few, which matter most, into one cluster.
const FRAMED = 5;

const MapScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const {items: venues, phase, whole} = useFeed('venues');
  const filter = useVenueFilter(now);
  const position = useAppSelector(selectPosition);
  const saved = useAppSelector(selectOrigin);
  const [centre, setCentre] = useState<Point | null>(null);
  const [region, setRegion] = useState<string | null>(null);
  const [selectedId, setSelectedId] = useState<string>();

  const origin: Origin = centre ?? saved ?? WIDE_VIEW;
  const nearest = useMemo(
    () => nearestVenues(venues, origin, filter.gameIds, filter.keep),
    [venues, origin, filter.gameIds, filter.keep],
  );

  const layout = useMapLayout(
    nearest.length === 0 && (whole || phase === 'settled'),
  );
  const home = useMemo(() => {
    const framed = region
      ? venues.filter(venue => venue.region === region)
      : nearest.slice(0, FRAMED).map(({venue}) => venue);
    return origin === WIDE_VIEW
      ? WIDE_VIEW
      : frame(origin, framed, layout.stage, STREET_ZOOM);
  }, [venues, region, nearest, origin, layout.stage]);
  const map = useMapCamera(home);

  const moveOrigin = (place?: Place): void => {
    setCentre(null);
    setRegion(place?.kind === 'region' ? place.label : null);
    setSelectedId(place?.venueId);
    filter.narrow({region: null});
    map.flyHome();
  };
  const location = useLocation(moveOrigin);
  const locating = origin === WIDE_VIEW && !location.outcome;

  const handlePick = (place: Place): void => {
    location.stopFollowing();
    dispatch(placeChosen(place));
    moveOrigin(place);
  };

  // With no position to measure from, distances follow the map.
  const handleMove = (view: Camera, byHand: boolean): void => {
    map.handleMove(view, byHand);
    if (byHand && (centre || !position)) {
      setCentre(view);
    }
  };

  const handleZoomIn = (view: Camera): void => {
    handleMove(view, true);
    map.flyTo(view);
  };

  const handleOpen = useCallback(
    ({id}: Venue) => {
      // The detail is drawn first, and the marker's halo behind it after.
      startTransition(() => setSelectedId(id));
      navigation.navigate('VenueDetail', {venueId: id});
    },
    [navigation],
  );

  const title = (): string => {
    if (origin.label) {
      return t('venues.list.nearPlace', {place: origin.label});
    }
    // Until a fix comes, the saved position may be of another city.
    if (!centre && !location.outcome) {
      return t('venues.list.locating');
    }
    if (origin === position) {
      const stale = location.outcome === 'unavailable';
      return t(`venues.list.${stale ? 'nearLastFix' : 'nearYou'}`);
    }
    return t('venues.list.nearCentre');
  };

  return (
    <View style={styles.screen} onLayout={layout.handleScreenLayout}>
      <PlaceSearch onPick={handlePick} onLayout={layout.handleBarLayout}>
        <VenueFilterBar filter={filter} region={region} />
        {(whole || venues.length > 0) && (
          <OfflineBanner style={styles.banner} />
        )}
      </PlaceSearch>
      <VenueMap
        camera={map.camera}
        view={map.view}
        layout={layout}
        filter={filter}
        origin={locating ? null : origin}
        selectedId={selectedId}
        onMove={handleMove}
        onZoomIn={handleZoomIn}
        onOpen={handleOpen}
      />
      <MapButtons
        layout={layout}
        location={location}
        strayed={
          map.taken &&
          !centre &&
          frame(map.view, [origin], layout.stage, Infinity).zoom < map.view.zoom
        }
        onSearchArea={() => setCentre(map.view)}
      />
      {!layout.hidden && (
        <NearestSheet
          title={title()}
          layout={layout}
          first={nearest[0]?.venue.id}>
          <NearestList
            nearest={nearest}
            filter={filter}
            now={now}
            locating={locating}
            prompting={location.lost}
            onOpen={handleOpen}
          />
        </NearestSheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
  banner: {marginHorizontal: SPACE.gutter},
});

export default MapScreen;
