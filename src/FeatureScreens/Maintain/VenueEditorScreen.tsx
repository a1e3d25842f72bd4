import {StackActions} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {twinVenue} from '../../../core/editing/Twins';
import {machineTotal} from '../../../core/venues/MachineTotal';
import type {Venue} from '../../../core/venues/Venue';
import type {VenueInput} from '../../../core/venues/VenueSchema';
import {
  selectVenues,
  selectVenuesById,
} from '../../../features/catalogue/CatalogueSelectors';
import {
  BLANK_VENUE,
  venueForm,
} from '../../../features/maintain/forms/VenueForm';
import {useAppSelector} from '../../../redux/hooks';
import type {ScreenProps} from '../../Navigators/Routes';
import Label from '../../UIElements/Label';
import MachineLinks from './components/MachineLinks';
import RecordEditor from './editor/RecordEditor';
import EditorField from './fields/EditorField';
import FieldGroup from './fields/FieldGroup';
import HoursFields from './fields/HoursFields';
import ListField from './fields/ListField';
import PositionFields from './fields/PositionFields';
import RegionField from './fields/RegionField';
import useFacts from './useFacts';

const VenueEditorScreen = ({route}: ScreenProps<'VenueEditor'>) => {
  const {venueId} = route.params;
  const {t} = useTranslation();
  const facts = useFacts();
  const venues = useAppSelector(selectVenues);

  const warn = (input: VenueInput, stored?: Venue): string | undefined => {
    const twin = twinVenue(venues, input, stored);
    return twin
      ? t('maintain.twin.venue', {
          name: twin.venue.name,
          address: twin.venue.address,
          metres: Math.round(twin.km * 1000),
        })
      : undefined;
  };

  return (
    <RecordEditor
      kind={venueForm}
      title={t(venueId ? 'maintain.edit.venue' : 'maintain.add.venues')}
      select={
        venueId ? state => selectVenuesById(state).get(venueId) : undefined
      }
      create={{path: venueForm.path, blank: BLANK_VENUE}}
      afterCreate={id => StackActions.replace('VenueEditor', {venueId: id})}
      warn={warn}
      describe={facts.venue}
      removal={venue => ({
        name: venue.name,
        consequence: venue.machines.length
          ? t('maintain.remove.venue', {count: machineTotal(venue, [])})
          : t('maintain.remove.bareVenue'),
      })}>
      {(form, stored) => (
        <>
          {stored && (
            <Label variant="sheetTitle" numberOfLines={2}>
              {stored.name}
            </Label>
          )}
          {stored && <MachineLinks venue={stored} />}
          <FieldGroup
            icon="storefront-outline"
            title={t('maintain.groups.basics')}>
            <EditorField
              label={t('maintain.fields.name')}
              {...form.bind('name')}
            />
            <ListField
              form={form}
              path="aliases"
              label={t('maintain.fields.aliases')}
              hint={t('maintain.hints.aliases')}
            />
            <EditorField
              label={t('maintain.fields.address')}
              {...form.bind('address')}
            />
            <RegionField {...form.bind('region')} />
          </FieldGroup>
          <PositionFields form={form} venueId={venueId} />
          <HoursFields form={form} />
        </>
      )}
    </RecordEditor>
  );
};

export default VenueEditorScreen;
