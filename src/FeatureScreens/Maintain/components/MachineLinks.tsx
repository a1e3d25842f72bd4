import {useNavigation} from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Venue} from '../../../../core/venues/Venue';
import {selectGamesById} from '../../../../features/catalogue/CatalogueSelectors';
import {useAppSelector} from '../../../../redux/hooks';
import useTheme from '../../../Hooks/useTheme';
import Button from '../../../UIElements/Button';
import Card from '../../../UIElements/Card';
import SettingRow from '../../../UIElements/SettingRow';
import FieldGroup from '../fields/FieldGroup';

// A longer list is folded, so that the venue's own fields stay within reach.
const UNFOLDED_ROWS = 5;

interface MachineLinksProps {
  venue: Venue;
}

/** The way from a venue's editor to those of its machines. */
const MachineLinks = ({venue: {id: venueId, machines}}: MachineLinksProps) => {
  const {t} = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const games = useAppSelector(selectGamesById);
  const [folded, setFolded] = useState(machines.length > UNFOLDED_ROWS);
  const rows = sortBy(
    machines.map(machine => ({...machine, game: games.get(machine.gameId)})),
    ({game}) => game?.name.toLowerCase(),
  ).slice(0, folded ? UNFOLDED_ROWS - 2 : undefined);

  return (
    <FieldGroup
      icon="gamepad-variant-outline"
      title={t('venues.detail.machines')}>
      {rows.length > 0 && (
        <Card flush>
          {rows.map(({id: machineId, game, version, count}) => (
            <SettingRow
              key={machineId}
              icon="pencil-outline"
              tone={game ? theme.trioOf(game.color) : 'neutral'}
              title={game?.name ?? t('venues.detail.unknownGame')}
              line={[t('venues.detail.times', {number: count}), version]
                .filter(Boolean)
                .join(' · ')}
              onPress={() =>
                navigation.navigate('MachineEditor', {venueId, machineId})
              }
            />
          ))}
          {folded && (
            <SettingRow
              icon="dots-horizontal"
              tone="neutral"
              title={t('maintain.editor.showAll', {total: machines.length})}
              onPress={() => setFolded(false)}
            />
          )}
        </Card>
      )}
      <Button
        small
        look="soft"
        icon="plus"
        label={t('venues.detail.addMachine')}
        onPress={() => {
          setFolded(false);
          navigation.navigate('MachineEditor', {venueId});
        }}
      />
    </FieldGroup>
  );
};

export default memo(MachineLinks);
