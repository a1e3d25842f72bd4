import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import type {User} from '../../../../core/accounts/User';
import type {ReportThread} from '../../../../core/reports/Report';
import {reportSeen} from '../../../../features/reports/SeenReportsSlice';
import {useAppDispatch} from '../../../../redux/hooks';
import usePullToRefresh from '../../../Hooks/usePullToRefresh';
import Label from '../../../UIElements/Label';
import OfflineBanner from '../../../UIElements/OfflineBanner';
import PageScroll from '../../../UIElements/PageScroll';
import Section from '../../../UIElements/Section';
import FixButton from '../../Maintain/components/FixButton';
import StatusButtons from '../../Maintain/components/StatusButtons';
import Gallery from './Gallery';
import LinkedRecordCard from './LinkedRecordCard';
import MessageCard from './MessageCard';
import ReplyBar from './ReplyBar';
import StatusCard from './StatusCard';

interface ThreadViewProps {
  report: ReportThread;
  /** Who is reading: the author or a maintainer. */
  user: User;
  onRefresh: () => unknown;
}

const ThreadView = ({report, user, onRefresh}: ThreadViewProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const refreshControl = usePullToRefresh(onRefresh);
  const scroll = useRef<ScrollView>(null);
  const sentReplyId = useRef<string>(null);
  const own = report.userId === user.id;
  const maintainer = user.role === 'maintainer';

  useEffect(() => {
    if (own) {
      dispatch(reportSeen(report));
    }
  }, [dispatch, own, report]);

  const handleGrowth = (): void => {
    if (report.replies.some(reply => reply.id === sentReplyId.current)) {
      sentReplyId.current = null;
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
        <OfflineBanner />
        <StatusCard status={report.status}>
          {maintainer && <StatusButtons report={report} />}
        </StatusCard>
        <Section title={t(`reports.about.${report.category}`)}>
          {!!report.targetId && <LinkedRecordCard report={report} />}
          <MessageCard message={report} own={own}>
            <Gallery imageKeys={report.imageKeys} />
          </MessageCard>
          {maintainer && <FixButton report={report} />}
        </Section>
        <Section title={t('reports.thread.replies')}>
          {report.replies.map(reply => (
            <MessageCard
              key={reply.id}
              message={reply}
              own={reply.authorId === user.id}
              official={reply.authorRole === 'maintainer'}
            />
          ))}
          {!report.replies.length && (
            <Label muted>{t('reports.thread.noReplies')}</Label>
          )}
        </Section>
      </PageScroll>
      <ReplyBar
        report={report}
        user={user}
        onSent={reply => {
          sentReplyId.current = reply.id;
        }}
      />
    </>
  );
};

export default ThreadView;
