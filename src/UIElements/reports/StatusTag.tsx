import {useTranslation} from 'react-i18next';
import type {ReportStatus} from '../../../core/reports/Report';
import Tag from '../Tag';
import {STATUS_LOOKS} from './ReportLooks';

interface StatusTagProps {
  status: ReportStatus;
}

const StatusTag = ({status}: StatusTagProps) => {
  const {t} = useTranslation();
  return (
    <Tag label={t(`reports.statuses.${status}`)} {...STATUS_LOOKS[status]} />
  );
};

export default StatusTag;
