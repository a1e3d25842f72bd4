import {regionSchema, type RegionInput} from '../../../core/venues/VenueSchema';
import type {Region} from '../MaintainSelectors';
import type {RecordForm} from './RecordForm';

export const regionForm: RecordForm<Region, RegionInput, RegionInput> = {
  feed: 'venues',
  path: '/regions',
  schema: regionSchema,
  toValues: ({name, aliases}) => ({name, aliases}),
};
