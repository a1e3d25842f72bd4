import type {ReportCategory} from './Report';

export type TargetKind = Exclude<ReportCategory, 'other'>;

/**
 * What each category may link to, the most exact first. A machine that is
 * missing from the catalogue is reported against its venue.
 */
export const TARGET_KINDS: Record<ReportCategory, readonly TargetKind[]> = {
  venue: ['venue'],
  machine: ['machine', 'venue'],
  song: ['song'],
  other: ['machine', 'venue', 'song'],
};

export const machineName = (gameName: string, venueName: string): string =>
  `${gameName} · ${venueName}`;
