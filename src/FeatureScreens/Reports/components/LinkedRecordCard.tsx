import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Report} from '../../../../core/reports/Report';
import {selectLinkedRecord} from '../../../../features/reports/LinkedRecord';
import {useAppSelector} from '../../../../redux/hooks';
import Card from '../../../UIElements/Card';
import {CATEGORY_ICONS} from '../../../UIElements/reports/ReportLooks';
import SettingRow from '../../../UIElements/SettingRow';

interface LinkedRecordCardProps {
  report: Report;
}

/** Names the report's record, and opens it while it exists. */
const LinkedRecordCard = ({
  report: {category, targetId, targetName},
}: LinkedRecordCardProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {venue, machine, song} = useAppSelector(state =>
    selectLinkedRecord(state, targetId),
  );
  const kind = machine ? 'machine' : venue ? 'venue' : song && 'song';
  const handlePress = venue
    ? () => navigation.navigate('VenueDetail', {venueId: venue.id})
    : song && (() => navigation.navigate('SongDetail', {songId: song.id}));

  return (
    <Card flush>
      <SettingRow
        icon={CATEGORY_ICONS[kind ?? category]}
        tone={handlePress ? 'accent' : 'neutral'}
        title={targetName?.trim() || t(`reports.categories.${category}`)}
        line={venue?.address ?? song?.artist}
        onPress={handlePress}
      />
    </Card>
  );
};

export default LinkedRecordCard;
