import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Report} from '../../../../core/reports/Report';
import {selectLinkedRecord} from '../../../../features/reports/LinkedRecord';
import {useAppSelector} from '../../../../redux/hooks';
import useFreshFeed from '../../../Hooks/useFreshFeed';
import {EDITORS} from '../../../Navigators/Routes';
import Button, {type Action} from '../../../UIElements/Button';

interface FixButtonProps {
  report: Report;
}

/** Opens the editor of a report's record or, where it has none, of a new one. */
const FixButton = ({report: {category, targetId}}: FixButtonProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  useFreshFeed(category === 'song' ? 'songs' : 'venues');
  const {venue, machine, song} = useAppSelector(state =>
    selectLinkedRecord(state, targetId),
  );

  const findAction = (): Action | undefined => {
    if (machine) {
      const {id: machineId, venueId} = machine;
      return {
        label: t('maintain.edit.machine'),
        onPress: () => navigate('MachineEditor', {venueId, machineId}),
      };
    }
    if (venue) {
      return {
        label: t('maintain.edit.venue'),
        onPress: () => navigate('VenueEditor', {venueId: venue.id}),
      };
    }
    if (song) {
      return {
        label: t('maintain.edit.song'),
        onPress: () => navigate('SongEditor', {songId: song.id}),
      };
    }
    if (!targetId && (category === 'venue' || category === 'song')) {
      return {
        icon: 'plus',
        label: t(`maintain.add.${category}s`),
        onPress: () => navigate(EDITORS[`${category}s`], {}),
      };
    }
  };

  const action = findAction();
  return action ? <Button small icon="pencil-outline" {...action} /> : null;
};

export default FixButton;
