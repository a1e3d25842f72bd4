import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {REPORT_STATUSES, type ReportStatus} from '../../../core/reports/Report';
import {syncOpenFeeds} from '../../../features/catalogue/CatalogueThunks';
import {useReportQueueInfiniteQuery} from '../../../features/maintain/ReportQueueApi';
import {useAppDispatch} from '../../../redux/hooks';
import {SPACE} from '../../styles/Theme';
import ChipStrip from '../../UIElements/ChipStrip';
import EmptyState from '../../UIElements/EmptyState';
import FilterChip from '../../UIElements/FilterChip';
import Label from '../../UIElements/Label';
import Page from '../../UIElements/Page';
import TabHeader from '../../UIElements/TabHeader';
import FirstSteps from './components/FirstSteps';
import PagedList from './components/PagedList';
import QueuedReportCard from './components/QueuedReportCard';
import RegionReminder from './components/RegionReminder';
import ShortcutGrid from './components/ShortcutGrid';

const MaintainScreen = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [shown, setShown] = useState<ReportStatus>('open');
  const queue = useReportQueueInfiniteQuery(shown, {
    refetchOnMountOrArgChange: true,
  });
  const {data, refetch} = queue;
  const counts = data?.pages.at(-1)?.counts;

  useFocusEffect(
    useCallback(() => {
      refetch();
      dispatch(syncOpenFeeds());
    }, [dispatch, refetch]),
  );

  const renderChip = (status: ReportStatus) => {
    const name = t(`reports.statuses.${status}`);
    return (
      <FilterChip
        key={status}
        role="radio"
        label={
          counts ? t('maintain.counted', {name, total: counts[status]}) : name
        }
        active={status === shown}
        onPress={() => setShown(status)}
      />
    );
  };

  return (
    <Page>
      <TabHeader eyebrow={t('maintain.eyebrow')} title={t('tabs.Maintain')} />
      <PagedList
        source={queue}
        keyOf={report => report.id}
        renderCard={report => <QueuedReportCard report={report} />}
        header={
          <>
            <FirstSteps />
            <ShortcutGrid />
            <RegionReminder />
            <Label
              variant="eyebrow"
              role="heading"
              muted
              style={styles.heading}>
              {t('maintain.queue.title')}
            </Label>
            <View style={styles.chips}>
              <ChipStrip>{REPORT_STATUSES.map(renderChip)}</ChipStrip>
            </View>
          </>
        }
        whenEmpty={
          <EmptyState
            icon="inbox-outline"
            title={t('maintain.queue.emptyTitle')}
            line={t('maintain.queue.emptyLine')}
          />
        }
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  heading: {marginTop: SPACE.gutter},
  chips: {marginHorizontal: -SPACE.gutter, marginVertical: 4},
});

export default MaintainScreen;
