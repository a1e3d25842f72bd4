import type {ReportStatus} from './Report';

/** Where a maintainer may move a report from each status. */
export const NEXT_STATUSES: Record<ReportStatus, readonly ReportStatus[]> = {
  open: ['in_review'],
  in_review: ['fixed', 'rejected'],
  fixed: [],
  rejected: [],
};

export const isSettled = (status: ReportStatus): boolean =>
  NEXT_STATUSES[status].length === 0;
