import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Report} from '../../../../core/reports/Report';
import {selectLinkedRecord} from '../../../../features/reports/LinkedRecord';
import {useAppSelector} from '../../../../redux/hooks';
import {CATEGORY_ICONS} from '../../../UIElements/reports/ReportLooks';
import SettingRow from '../../../UIElements/SettingRow';

interface LinkedRecordRowProps {
  report: Report;
}

/** Names the report's record, and opens it while it exists. */
const LinkedRecordRow = ({
  report: {category, targetId, targetName},
}: LinkedRecordRowProps) => {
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
    <SettingRow
      icon={CATEGORY_ICONS[kind ?? category]}
      tone={handlePress ? 'accent' : 'neutral'}
      title={targetName?.trim() || t(`reports.categories.${category}`)}
      line={venue?.address ?? song?.artist}
      onPress={handlePress}
    />
  );
};

export default LinkedRecordRow;
