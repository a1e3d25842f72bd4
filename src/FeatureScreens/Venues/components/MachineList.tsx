import {useNavigation} from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import {useTranslation} from 'react-i18next';
import {machineTotal} from '../../../../core/venues/MachineTotal';
import type {Venue} from '../../../../core/venues/Venue';
import {selectGamesById} from '../../../../features/catalogue/CatalogueSelectors';
import {selectChosenGameIds} from '../../../../features/venues/VenueSelectors';
import {useAppSelector} from '../../../../redux/hooks';
import Button from '../../../UIElements/Button';
import Card from '../../../UIElements/Card';
import Label from '../../../UIElements/Label';
import Section from '../../../UIElements/Section';
import MachineRow from './MachineRow';

interface MachineListProps {
  venue: Venue;
  editable: boolean;
}

/** Every machine of the venue, those of the player's chosen games first. */
const MachineList = ({venue, editable}: MachineListProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const games = useAppSelector(selectGamesById);
  const chosen = useAppSelector(selectChosenGameIds);
  const count = machineTotal(venue, []);
  const machines = sortBy(
    venue.machines,
    ({gameId}) => !chosen.includes(gameId),
    ({gameId}) => games.get(gameId)?.name.toLowerCase(),
    'version',
  );

  return (
    <Section
      title={t('venues.detail.machines')}
      aside={count ? t('venues.machineCount', {count}) : undefined}>
      <Card flush={count > 0}>
        {count === 0 && <Label muted>{t('venues.noMachines')}</Label>}
        {machines.map(machine => (
          <MachineRow
            key={machine.id}
            machine={machine}
            game={games.get(machine.gameId)}
            editable={editable}
          />
        ))}
      </Card>
      {editable && (
        <Button
          small
          look="soft"
          icon="plus"
          label={t('venues.detail.addMachine')}
          onPress={() =>
            navigation.navigate('MachineEditor', {venueId: venue.id})
          }
        />
      )}
    </Section>
  );
};

export default MachineList;
