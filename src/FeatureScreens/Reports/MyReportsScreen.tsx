import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {selectDrafts} from '../../../features/reports/DraftsSlice';
import {selectSignedIn} from '../../../features/session/SessionSlice';
import {useAppSelector} from '../../../redux/hooks';
import usePullToRefresh from '../../Hooks/usePullToRefresh';
import useSentReports from '../../Hooks/useSentReports';
import type {ScreenProps} from '../../Navigators/Routes';
import {SPACE} from '../../styles/Theme';
import type {Action} from '../../UIElements/Button';
import EmptyState from '../../UIElements/EmptyState';
import Entering from '../../UIElements/Entering';
import FailureView from '../../UIElements/FailureView';
import Label from '../../UIElements/Label';
import Page from '../../UIElements/Page';
import PageScroll from '../../UIElements/PageScroll';
import PushedHeader from '../../UIElements/PushedHeader';
import DraftList from '../../UIElements/reports/DraftList';
import ReportCard from '../../UIElements/reports/ReportCard';
import RoundButton from '../../UIElements/RoundButton';
import SignInNeededView from '../../UIElements/SignInNeededView';
import Skeleton from '../../UIElements/Skeleton';
import StaleNotice from './components/StaleNotice';

const MyReportsScreen = ({navigation}: ScreenProps<'MyReports'>) => {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const signedIn = useAppSelector(selectSignedIn);
  const drafting = useAppSelector(state => selectDrafts(state).length > 0);
  const {reports, error, isUninitialized, hasNextPage, fetchNextPage, refetch} =
    useSentReports(true);
  const refreshControl = usePullToRefresh(() => isUninitialized || refetch());
  const report = {
    icon: 'plus',
    label: t('reports.report'),
    onPress: () => navigation.navigate('ReportForm'),
  } satisfies Action;

  const renderNoReports = () => {
    if (!signedIn) {
      return <SignInNeededView />;
    }
    if (error && !reports) {
      return <FailureView error={error} onRetry={refetch} />;
    }
    return reports ? (
      <EmptyState
        icon="flag-outline"
        title={t('reports.list.emptyTitle')}
        line={t('reports.list.emptyLine')}
        action={report}
      />
    ) : (
      <Skeleton />
    );
  };

  return (
    <Page>
      <PushedHeader title={t('reports.list.title')}>
        {!!reports?.length && <RoundButton look="solid" {...report} />}
      </PushedHeader>
      {reports?.length ? (
        <FlashList
          data={reports}
          keyExtractor={({id}) => id}
          maintainVisibleContentPosition={{disabled: true}}
          refreshControl={refreshControl}
          onEndReached={hasNextPage ? fetchNextPage : undefined}
          contentContainerStyle={[styles.list, {paddingBottom: bottom}]}
          ListHeaderComponent={
            <View style={styles.header}>
              <StaleNotice error={error} />
              <DraftList />
              {drafting && (
                <Label variant="eyebrow" role="heading" muted>
                  {t('reports.list.sent')}
                </Label>
              )}
            </View>
          }
          ListFooterComponent={
            hasNextPage && !error ? <Skeleton rows={1} /> : null
          }
          renderItem={({item, index}) => (
            <Entering index={index} style={styles.row}>
              <ReportCard report={item} />
            </Entering>
          )}
        />
      ) : (
        <PageScroll refreshControl={refreshControl}>
          {reports && <StaleNotice error={error} />}
          <DraftList />
          {renderNoReports()}
        </PageScroll>
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  list: {paddingHorizontal: SPACE.gutter},
  header: {gap: SPACE.gutter, paddingBottom: 10},
  row: {paddingBottom: SPACE.between},
});

export default MyReportsScreen;
