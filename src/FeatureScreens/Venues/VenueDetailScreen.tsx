import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {directionsLink} from '../../../core/venues/Directions';
import {selectVenuesById} from '../../../features/catalogue/CatalogueSelectors';
import {syncFeed} from '../../../features/catalogue/CatalogueThunks';
import {selectIsMaintainer} from '../../../features/session/SessionSlice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import useFormats from '../../Hooks/useFormats';
import useNow from '../../Hooks/useNow';
import usePullToRefresh from '../../Hooks/usePullToRefresh';
import useToast from '../../Hooks/useToast';
import type {ScreenProps} from '../../Navigators/Routes';
import {useServices} from '../../Providers/ServicesProvider';
import ActionBar from '../../UIElements/ActionBar';
import Button from '../../UIElements/Button';
import DetailPage from '../../UIElements/DetailPage';
import Label from '../../UIElements/Label';
import MissingRecordView from '../../UIElements/MissingRecordView';
import OfflineBanner from '../../UIElements/OfflineBanner';
import RoundButton from '../../UIElements/RoundButton';
import FavouriteButton from './components/FavouriteButton';
import MachineList from './components/MachineList';
import OpenCard from './components/OpenCard';
import WeekHours from './components/WeekHours';

const VenueDetailScreen = ({route, navigation}: ScreenProps<'VenueDetail'>) => {
  const {venueId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {links} = useServices();
  const toast = useToast();
  const formats = useFormats();
  const now = useNow();
  const venue = useAppSelector(selectVenuesById).get(venueId);
  const maintainer = useAppSelector(selectIsMaintainer);
  const refreshControl = usePullToRefresh(() => dispatch(syncFeed('venues')));

  if (!venue) {
    return (
      <MissingRecordView
        kind="venues"
        icon="map-marker-off-outline"
        title={t('venues.detail.goneTitle')}
        line={t('venues.detail.goneLine')}
        action={{
          label: t('venues.detail.toMap'),
          onPress: () => navigation.popTo('Tabs', {screen: 'Map'}),
        }}
      />
    );
  }

  const handleDirections = (): Promise<void> =>
    links
      .open(directionsLink(venue, Platform.OS))
      .catch(() => toast.show('danger', t('venues.detail.noMapsApp')));

  return (
    <DetailPage
      icon="map-marker"
      category={venue.region || t('venues.detail.category')}
      title={venue.name}
      byline={venue.address}
      refreshControl={refreshControl}
      actions={
        <>
          {maintainer && (
            <RoundButton
              icon="pencil-outline"
              label={t('venues.detail.edit')}
              onPress={() => navigation.navigate('VenueEditor', {venueId})}
            />
          )}
          <FavouriteButton venueId={venueId} />
        </>
      }
      footer={
        <ActionBar>
          <Button
            icon="directions"
            label={t('venues.detail.directions')}
            onPress={handleDirections}
          />
        </ActionBar>
      }>
      <OfflineBanner />
      <OpenCard venue={venue} now={now} />
      <MachineList venue={venue} editable={maintainer} />
      <WeekHours venue={venue} now={now} />
      <View style={styles.upkeep}>
        <Button
          small
          look="plain"
          icon="flag-outline"
          label={t('common.reportError')}
          onPress={() =>
            navigation.navigate('ReportForm', {
              category: 'venue',
              targetId: venueId,
            })
          }
        />
        <Label variant="meta" muted centered>
          {t('venues.detail.updated', {date: formats.date(venue.updatedAt)})}
        </Label>
      </View>
    </DetailPage>
  );
};

const styles = StyleSheet.create({upkeep: {gap: 10}});

export default VenueDetailScreen;
