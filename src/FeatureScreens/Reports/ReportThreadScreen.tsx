import {useTranslation} from 'react-i18next';
import {refusalOf} from '../../../features/api/ApiError';
import {useReportThreadQuery} from '../../../features/reports/ReportsApi';
import {selectSentReport} from '../../../features/reports/SentReportsSlice';
import {
  selectSignedIn,
  selectUser,
} from '../../../features/session/SessionSlice';
import {useAppSelector} from '../../../redux/hooks';
import type {ScreenProps} from '../../Navigators/Routes';
import EmptyState from '../../UIElements/EmptyState';
import FailureView from '../../UIElements/FailureView';
import Page from '../../UIElements/Page';
import PageScroll from '../../UIElements/PageScroll';
import PushedHeader from '../../UIElements/PushedHeader';
import SignInNeededView from '../../UIElements/SignInNeededView';
import Skeleton from '../../UIElements/Skeleton';
import DeleteReportButton from './components/DeleteReportButton';
import ThreadView from './components/ThreadView';

const ReportThreadScreen = ({
  route,
  navigation,
}: ScreenProps<'ReportThread'>) => {
  const {reportId} = route.params;
  const {t} = useTranslation();
  const signedIn = useAppSelector(selectSignedIn);
  const user = useAppSelector(selectUser);
  const {currentData, error, isFetching, refetch} = useReportThreadQuery(
    reportId,
    {skip: !signedIn, refetchOnMountOrArgChange: true},
  );
  const saved = useAppSelector(state => selectSentReport(state, reportId));
  const failure = isFetching ? undefined : error;
  const gone = refusalOf(error)?.status === 404;
  const report = gone ? undefined : (saved ?? currentData);

  const renderNoReport = () => {
    if (!signedIn) {
      return <SignInNeededView />;
    }
    if (gone) {
      return (
        <EmptyState
          icon="flag-off-outline"
          tone="neutral"
          title={t('reports.thread.goneTitle')}
          line={t('reports.thread.goneLine')}
          action={{label: t('common.close'), onPress: navigation.goBack}}
        />
      );
    }
    return failure ? (
      <FailureView error={failure} onRetry={refetch} />
    ) : (
      <Skeleton rows={3} />
    );
  };

  return (
    <Page>
      <PushedHeader title={t('reports.thread.title')}>
        {report?.status === 'open' && report.userId === user?.id && (
          <DeleteReportButton reportId={reportId} />
        )}
      </PushedHeader>
      {report && user ? (
        <ThreadView
          report={report}
          user={user}
          error={failure}
          onRefresh={refetch}
        />
      ) : (
        <PageScroll>{renderNoReport()}</PageScroll>
      )}
    </Page>
  );
};

export default ReportThreadScreen;
