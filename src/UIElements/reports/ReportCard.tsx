import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Report} from '../../../core/reports/Report';
import {selectHasNews} from '../../../features/reports/SeenReportsSlice';
import {useAppSelector} from '../../../redux/hooks';
import useFormats from '../../Hooks/useFormats';
import ListCard from '../ListCard';
import Tag from '../Tag';
import {CATEGORY_ICONS} from './ReportLooks';
import StatusTag from './StatusTag';
import Thumbnail from './Thumbnail';

interface ReportCardProps {
  report: Report;
  /** For the maintainers' queue: who filed it, in place of the mark for news. */
  withAuthor?: boolean;
}

const ReportCard = ({report, withAuthor}: ReportCardProps) => {
  const {category, imageKeys, replyCount} = report;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {moment} = useFormats();
  const news = useAppSelector(
    state => !withAuthor && selectHasNews(state, report),
  );
  const total = imageKeys.length;

  return (
    <ListCard
      testID="report-card"
      badge={<StatusTag status={report.status} />}
      value={moment(report.createdAt)}
      icon={CATEGORY_ICONS[category]}
      title={report.targetName?.trim() || t(`reports.about.${category}`)}
      meta={report.body}
      onPress={() =>
        navigation.navigate('ReportThread', {reportId: report.id})
      }>
      {(news || withAuthor || total > 0 || replyCount > 0) && (
        <>
          {imageKeys.map((imageKey, index) => (
            <Thumbnail
              key={imageKey}
              imageKey={imageKey}
              label={t('reports.picture', {number: index + 1, total})}
              width={52}
            />
          ))}
          {news && (
            <Tag
              tone="accent"
              icon="bell-ring"
              label={t('reports.list.updated')}
            />
          )}
          {withAuthor && (
            <Tag icon="account-outline" label={report.authorName} />
          )}
          {replyCount > 0 && (
            <Tag
              icon="message-text-outline"
              label={t('reports.list.replies', {count: replyCount})}
            />
          )}
        </>
      )}
    </ListCard>
  );
};

export default memo(ReportCard);
