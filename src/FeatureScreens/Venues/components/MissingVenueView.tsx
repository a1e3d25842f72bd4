import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {syncFeed} from '../../../../features/catalogue/CatalogueThunks';
import {useAppDispatch} from '../../../../redux/hooks';
import useFeed from '../../../Hooks/useFeed';
import EmptyState from '../../../UIElements/EmptyState';
import FailureView from '../../../UIElements/FailureView';
import Page from '../../../UIElements/Page';
import PageScroll from '../../../UIElements/PageScroll';
import PushedHeader from '../../../UIElements/PushedHeader';
import Skeleton from '../../../UIElements/Skeleton';

/** A link may name a venue newer than the saved ones, so this syncs before it says "gone". */
const MissingVenueView = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {phase, error} = useFeed('venues');
  const [checked, setChecked] = useState(false);

  useEffect(() => {
    dispatch(syncFeed('venues')).then(() => setChecked(true));
  }, [dispatch]);

  return (
    <Page>
      <PushedHeader />
      <PageScroll>
        {!checked || phase !== 'settled' ? (
          <Skeleton />
        ) : error ? (
          <FailureView
            error={error}
            onRetry={() => dispatch(syncFeed('venues'))}
          />
        ) : (
          <EmptyState
            icon="map-marker-off-outline"
            title={t('venues.detail.goneTitle')}
            line={t('venues.detail.goneLine')}
            action={{
              label: t('venues.detail.toMap'),
              onPress: () =>
                navigation.navigate('Tabs', {screen: 'Map'}, {pop: true}),
            }}
          />
        )}
      </PageScroll>
    </Page>
  );
};

export default MissingVenueView;
