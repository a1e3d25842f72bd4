import type {ReportCategory, ReportStatus} from '../../../core/reports/Report';
import type {ToneName} from '../../styles/Theme';
import type {IconName} from '../Icon';

export const CATEGORY_ICONS: Record<ReportCategory, IconName> = {
  venue: 'map-marker-outline',
  machine: 'gamepad-square-outline',
  song: 'music-note',
  other: 'dots-horizontal',
};

export const STATUS_LOOKS: Record<
  ReportStatus,
  {tone: ToneName; icon: IconName}
> = {
  open: {tone: 'accent', icon: 'clock-outline'},
  in_review: {tone: 'warning', icon: 'eye-outline'},
  fixed: {tone: 'success', icon: 'check-bold'},
  rejected: {tone: 'danger', icon: 'close-thick'},
};
