import type {Role} from '../accounts/User';
import type {Page} from '../api/Envelope';

export const REPORT_CATEGORIES = ['venue', 'machine', 'song', 'other'] as const;
export type ReportCategory = (typeof REPORT_CATEGORIES)[number];

export const REPORT_STATUSES = [
  'open',
  'in_review',
  'fixed',
  'rejected',
] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export interface Report {
  id: string;
  userId: string;
  authorName: string;
  category: ReportCategory;
  targetId: string | null;
  /** The linked record's name when the report was filed. */
  targetName: string | null;
  body: string;
  imageKeys: string[];
  status: ReportStatus;
  replyCount: number;
  createdAt: string;
  updatedAt: string;
}

export interface ReportReply {
  id: string;
  reportId: string;
  /** Null, like the name, once the author's account is deleted. */
  authorId: string | null;
  authorName: string | null;
  authorRole: Role;
  body: string;
  createdAt: string;
}

export interface ReportThread extends Report {
  replies: ReportReply[];
}

export interface ReportQueuePage extends Page<Report> {
  counts: Record<ReportStatus, number>;
}
