import type {AnySchema} from 'yup';
import {queueSchema} from '../core/tools/Queue';
import {appearanceSchema} from '../features/appearance/AppearanceSlice';
import {favouritesSchema} from '../features/favourites/FavouritesSlice';
import {openImportSchema} from '../features/maintain/OpenImportSlice';
import {portalsSchema} from '../features/portals/PortalsSlice';
import {draftsSchema} from '../features/reports/DraftsSlice';
import {seenReportsSchema} from '../features/reports/SeenReportsSlice';
import {
  savedPart,
  sentReportsSchema,
} from '../features/reports/SentReportsSlice';
import {lastUserSchema} from '../features/session/LastUserSlice';
import {songFilterSchema} from '../features/songs/SongFilterSlice';
import {calculatorSchema} from '../features/tools/CalculatorSlice';
import {creditsSchema} from '../features/tools/CreditsSlice';
import {pickerSchema} from '../features/tools/PickerSlice';
import {originSchema} from '../features/venues/OriginSlice';
import {venueFilterSchema} from '../features/venues/VenueFilterSlice';
import type {RootState} from './store';

export interface SavedSlice {
  name: keyof RootState;
  /** Stored with the state. A change of shape raises it and migrates the old. */
  format: number;
  schema: AnySchema;
  /** What to save of a slice that can outgrow a storage entry. */
  part?: (state: RootState) => unknown;
}

/** The slices that outlive a restart, each under its own key. */
export const SAVED_SLICES: SavedSlice[] = [
  {name: 'appearance', format: 1, schema: appearanceSchema},
  {name: 'lastUser', format: 1, schema: lastUserSchema},
  {name: 'origin', format: 1, schema: originSchema},
  {name: 'songFilter', format: 1, schema: songFilterSchema},
  {name: 'venueFilter', format: 1, schema: venueFilterSchema},
  {name: 'portals', format: 1, schema: portalsSchema},
  {name: 'drafts', format: 1, schema: draftsSchema},
  {name: 'seenReports', format: 1, schema: seenReportsSchema},
  {
    name: 'sentReports',
    format: 1,
    schema: sentReportsSchema,
    part: state => savedPart(state.sentReports),
  },
  {name: 'favourites', format: 1, schema: favouritesSchema},
  {name: 'calculator', format: 1, schema: calculatorSchema},
  {name: 'credits', format: 1, schema: creditsSchema},
  {name: 'picker', format: 1, schema: pickerSchema},
  {name: 'queue', format: 1, schema: queueSchema},
  {name: 'openImport', format: 1, schema: openImportSchema},
];
