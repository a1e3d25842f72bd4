import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import type {User} from '../../../../core/accounts/User';
import type {ReportThread} from '../../../../core/reports/Report';
import {reportSeen} from '../../../../features/reports/SeenReportsSlice';
import {useAppDispatch} from '../../../../redux/hooks';
import usePullToRefresh from '../../../Hooks/usePullToRefresh';
import Card from '../../../UIElements/Card';
import FailureView from '../../../UIElements/FailureView';
import Label from '../../../UIElements/Label';
import PageScroll from '../../../UIElements/PageScroll';
import StatusButtons from '../../../UIElements/reports/StatusButtons';
import Section from '../../../UIElements/Section';
import Skeleton from '../../../UIElements/Skeleton';
import FixButton from './FixButton';
import Gallery from './Gallery';
import LinkedRecordRow from './LinkedRecordRow';
import MessageView from './MessageView';
import ReplyBar from './ReplyBar';
import StaleNotice from './StaleNotice';
import StatusCard from './StatusCard';

interface ThreadViewProps {
  report: ReportThread;
  /** Who is reading: the author or a maintainer. */
  user: User;
  /** What the latest try to read it failed with, if it did. */
  error: unknown;
  onRefresh: () => unknown;
}

const ThreadView = ({report, user, error, onRefresh}: ThreadViewProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const refreshControl = usePullToRefresh(onRefresh);
  const scroll = useRef<ScrollView>(null);
  const repliesAtSending = useRef(Infinity);
  const own = report.userId === user.id;
  const maintainer = user.role === 'maintainer';
  const whole = report.replies.length >= report.replyCount;

  useEffect(() => {
    if (own && whole) {
      dispatch(reportSeen(report));
    }
  }, [dispatch, own, report, whole]);

  const handleGrowth = (): void => {
    if (report.replies.length > repliesAtSending.current) {
      repliesAtSending.current = Infinity;
      scroll.current?.scrollToEnd();
    }
  };

  return (
    <>
      <PageScroll
        ref={scroll}
        tabIndex={0}
        refreshControl={refreshControl}
        onContentSizeChange={handleGrowth}>
        <StaleNotice error={error} />
        <StatusCard status={report.status}>
          {maintainer && <StatusButtons report={report} />}
        </StatusCard>
        <Section title={t(`reports.about.${report.category}`)}>
          <Card flush>
            {!!report.targetId && <LinkedRecordRow report={report} />}
            <MessageView message={report} own={own}>
              <Gallery imageKeys={report.imageKeys} />
              {maintainer && <FixButton report={report} />}
            </MessageView>
          </Card>
        </Section>
        <Section title={t('reports.thread.replies')}>
          {report.replies.map(reply => (
            <MessageView
              key={reply.id}
              bubble
              message={reply}
              own={reply.authorId === user.id}
              official={reply.authorRole === 'maintainer'}
            />
          ))}
          {!whole &&
            (error ? (
              <FailureView error={error} onRetry={onRefresh} />
            ) : (
              <Skeleton rows={1} />
            ))}
          {whole && !report.replies.length && (
            <Label muted>{t('reports.thread.noReplies')}</Label>
          )}
        </Section>
      </PageScroll>
      <ReplyBar
        report={report}
        user={user}
        onSending={() => {
          repliesAtSending.current = report.replies.length;
        }}
      />
    </>
  );
};

export default ThreadView;
