import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectDrafts} from '../../../features/reports/DraftsSlice';
import {selectSignedIn} from '../../../features/session/SessionSlice';
import {useAppSelector} from '../../../redux/hooks';
import useSentReports from '../../Hooks/useSentReports';
import type {ScreenProps} from '../../Navigators/Routes';
import {SPACE} from '../../styles/Theme';
import type {Action} from '../../UIElements/Button';
import CardList from '../../UIElements/CardList';
import EmptyState from '../../UIElements/EmptyState';
import FailureView from '../../UIElements/FailureView';
import Label from '../../UIElements/Label';
import Page from '../../UIElements/Page';
import PushedHeader from '../../UIElements/PushedHeader';
import DraftList from '../../UIElements/reports/DraftList';
import ReportCard from '../../UIElements/reports/ReportCard';
import RoundButton from '../../UIElements/RoundButton';
import SignInNeededView from '../../UIElements/SignInNeededView';
import Skeleton from '../../UIElements/Skeleton';
import StaleNotice from './components/StaleNotice';

const MyReportsScreen = ({navigation}: ScreenProps<'MyReports'>) => {
  const {t} = useTranslation();
  const signedIn = useAppSelector(selectSignedIn);
  const drafting = useAppSelector(state => selectDrafts(state).length > 0);
  const {reports, error, isUninitialized, hasNextPage, fetchNextPage, refetch} =
    useSentReports(true);
  const sent = reports ?? [];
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
        {sent.length > 0 && <RoundButton look="solid" {...report} />}
      </PushedHeader>
      <CardList
        items={sent}
        keyOf={({id}) => id}
        renderCard={item => <ReportCard report={item} />}
        notice={reports && <StaleNotice error={error} style={styles.notice} />}
        header={
          drafting && (
            <View style={styles.drafts}>
              <DraftList />
              {sent.length > 0 && (
                <Label variant="eyebrow" role="heading" muted>
                  {t('reports.list.sent')}
                </Label>
              )}
            </View>
          )
        }
        footer={hasNextPage && !error ? <Skeleton rows={1} /> : undefined}
        whenEmpty={renderNoReports()}
        onRefresh={() => isUninitialized || refetch()}
        onEndReached={hasNextPage ? fetchNextPage : undefined}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  notice: {marginBottom: 10},
  drafts: {gap: SPACE.gutter, paddingBottom: 10},
});

export default MyReportsScreen;
