import {useEffect} from 'react';
import type {ReportThread} from '../../core/reports/Report';
import {
  useMyReportsInfiniteQuery,
  usePrefetch,
} from '../../features/reports/ReportsApi';
import {selectSentReports} from '../../features/reports/SentReportsSlice';
import {selectUserId} from '../../features/session/SessionSlice';
import {useAppSelector} from '../../redux/hooks';

const READ_AHEAD = 20;

interface SentReports {
  reports: ReportThread[] | null;
  error: unknown;
  isUninitialized: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

/**
 * The saved reports, and the call that renews them when they are older than
 * `freshSeconds`; true always renews, and false holds the call back.
 */
const useSentReports = (freshSeconds: number | boolean): SentReports => {
  const known = useAppSelector(selectUserId) !== null;
  const reports = useAppSelector(selectSentReports);
  const prefetch = usePrefetch('reportThread', {force: true});
  const query = useMyReportsInfiniteQuery(undefined, {
    skip: !known || !freshSeconds,
    refetchOnMountOrArgChange: freshSeconds,
  });

  // New replies are fetched, a thread at a time, before the signal may be lost.
  const behind = reports
    ?.slice(0, READ_AHEAD)
    .find(({replies, replyCount}) => replies.length < replyCount)?.id;
  useEffect(() => {
    if (behind && query.fulfilledTimeStamp) {
      prefetch(behind);
    }
  }, [behind, prefetch, query.fulfilledTimeStamp]);

  return {...query, reports, error: query.isFetching ? undefined : query.error};
};

export default useSentReports;
