import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReportStatus} from '../../../../core/reports/Report';
import useTheme from '../../../Hooks/useTheme';
import Card from '../../../UIElements/Card';
import Label from '../../../UIElements/Label';
import {STATUS_LOOKS} from '../../../UIElements/reports/ReportLooks';
import StepTrack from '../../../UIElements/StepTrack';

interface StatusCardProps {
  status: ReportStatus;
  /** A maintainer's buttons. */
  children?: ReactNode;
}

const StatusCard = ({status, children}: StatusCardProps) => {
  const {t} = useTranslation();
  const look = STATUS_LOOKS[status];
  const {border} = useTheme()[look.tone];
  const path: ReportStatus[] = [
    'open',
    'in_review',
    status === 'rejected' ? status : 'fixed',
  ];
  return (
    <Card style={{borderColor: border}}>
      <StepTrack
        steps={path.map(step => t(`reports.statuses.${step}`))}
        current={path.indexOf(status)}
        {...look}
      />
      <Label variant="meta" muted centered>
        {t(`reports.thread.statusLines.${status}`)}
      </Label>
      {children}
    </Card>
  );
};

export default StatusCard;
