import {useTranslation} from 'react-i18next';
import {twinMachine} from '../../../core/editing/Twins';
import {CONDITIONS, QUEUE_MODES} from '../../../core/venues/Venue';
import {
  selectGamesById,
  selectVenuesById,
} from '../../../features/catalogue/CatalogueSelectors';
import {
  blankMachine,
  machineForm,
} from '../../../features/maintain/forms/MachineForm';
import {selectOnlyGame} from '../../../features/maintain/MaintainSelectors';
import {useAppSelector} from '../../../redux/hooks';
import type {ScreenProps} from '../../Navigators/Routes';
import ChipField from '../../UIElements/ChipField';
import RecordEditor from './editor/RecordEditor';
import CountField from './fields/CountField';
import EditorField from './fields/EditorField';
import FieldGroup from './fields/FieldGroup';
import GameField from './fields/GameField';
import useFacts from './useFacts';

const MachineEditorScreen = ({route}: ScreenProps<'MachineEditor'>) => {
  const {venueId, machineId} = route.params;
  const {t} = useTranslation();
  const facts = useFacts();
  const games = useAppSelector(selectGamesById);
  const onlyGame = useAppSelector(selectOnlyGame);
  const venue = useAppSelector(selectVenuesById).get(venueId);

  return (
    <RecordEditor
      kind={machineForm}
      title={t(
        machineId ? 'maintain.edit.machine' : 'venues.detail.addMachine',
      )}
      select={
        machineId
          ? state =>
              selectVenuesById(state)
                .get(venueId)
                ?.machines.find(({id}) => id === machineId)
          : undefined
      }
      create={{
        path: `/venues/${venueId}/machines`,
        blank: blankMachine(onlyGame?.id),
      }}
      warn={(input, stored) =>
        !stored && venue && twinMachine(venue.machines, input)
          ? t('maintain.twin.machine')
          : undefined
      }
      describe={facts.machine}
      removal={({gameId, version, count}) => ({
        name: [games.get(gameId)?.name, version].join(' ').trim(),
        consequence: t('maintain.remove.machine', {count, venue: venue?.name}),
      })}>
      {form => (
        <FieldGroup
          icon="map-marker-outline"
          title={venue?.name ?? t('venues.detail.goneTitle')}>
          <GameField {...form.bind('gameId')} />
          <CountField {...form.bind('count')} />
          <EditorField
            label={t('maintain.fields.version')}
            {...form.bind('version')}
          />
          <ChipField
            label={t('maintain.fields.queueMode')}
            choices={QUEUE_MODES}
            nameOf={mode =>
              t(
                mode === 'unknown'
                  ? 'common.unknown'
                  : `venues.queueModes.${mode}`,
              )
            }
            value={form.values.queueMode}
            onChange={mode => form.setFieldValue('queueMode', mode)}
          />
          <ChipField
            label={t('maintain.fields.condition')}
            choices={CONDITIONS}
            nameOf={state =>
              t(
                state === 'unknown'
                  ? 'common.unknown'
                  : `venues.conditions.${state}`,
              )
            }
            value={form.values.condition}
            onChange={state => form.setFieldValue('condition', state)}
          />
          <EditorField
            label={t('maintain.fields.price')}
            placeholder={t('maintain.hints.price')}
            {...form.bind('price')}
          />
          <EditorField
            multiline
            autoCorrect
            label={t('maintain.fields.note')}
            {...form.bind('note')}
          />
        </FieldGroup>
      )}
    </RecordEditor>
  );
};

export default MachineEditorScreen;
