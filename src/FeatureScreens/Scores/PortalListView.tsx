import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ScorePortal} from '../../../core/portals/ScorePortal';
import {syncFeed} from '../../../features/catalogue/CatalogueThunks';
import {selectPortals} from '../../../features/portals/PortalSelectors';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import useFeed from '../../Hooks/useFeed';
import usePullToRefresh from '../../Hooks/usePullToRefresh';
import Banner from '../../UIElements/Banner';
import EmptyState from '../../UIElements/EmptyState';
import FailureView from '../../UIElements/FailureView';
import OfflineBanner from '../../UIElements/OfflineBanner';
import PageScroll from '../../UIElements/PageScroll';
import Skeleton from '../../UIElements/Skeleton';
import TabHeader from '../../UIElements/TabHeader';
import PortalSection from './components/PortalSection';

interface PortalListViewProps {
  onChoose: (portal: ScorePortal) => void;
}

const PortalListView = ({onChoose}: PortalListViewProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {whole, phase, error} = useFeed('games');
  const {recent, others} = useAppSelector(selectPortals);
  const handleRefresh = () => dispatch(syncFeed('games'));
  const refreshControl = usePullToRefresh(handleRefresh);

  const renderWithoutPortals = () => {
    if (whole) {
      return (
        <EmptyState
          icon="trophy-outline"
          title={t('scores.emptyTitle')}
          line={t('scores.emptyLine')}
          action={{
            icon: 'flag-outline',
            label: t('scores.suggest'),
            onPress: () =>
              navigation.navigate('ReportForm', {category: 'other'}),
          }}
        />
      );
    }
    return error && phase === 'settled' ? (
      <FailureView error={error} onRetry={handleRefresh} />
    ) : (
      <Skeleton />
    );
  };

  return (
    <>
      <TabHeader eyebrow={t('scores.eyebrow')} title={t('tabs.Scores')} />
      <PageScroll refreshControl={refreshControl}>
        {recent.length || others.length ? (
          <>
            <OfflineBanner />
            <PortalSection
              title={t('scores.recent')}
              portals={recent}
              onChoose={onChoose}
            />
            <Banner
              tone="accent"
              icon="shield-lock-outline"
              text={t('scores.privacy')}
            />
            <PortalSection
              title={t(recent.length ? 'scores.others' : 'scores.all')}
              portals={others}
              onChoose={onChoose}
            />
          </>
        ) : (
          renderWithoutPortals()
        )}
      </PageScroll>
    </>
  );
};

export default PortalListView;
