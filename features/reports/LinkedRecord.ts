import {createSelector} from '@reduxjs/toolkit';
import type {Song} from '../../core/songs/Song';
import type {Machine, Venue} from '../../core/venues/Venue';
import type {RootState} from '../../redux/store';
import {selectSong, selectVenuesById} from '../catalogue/CatalogueSelectors';

/** A machine comes with its venue. Empty when the record is gone. */
export interface LinkedRecord {
  venue?: Venue;
  machine?: Machine;
  song?: Song;
}

export const selectLinkedRecord = createSelector(
  selectVenuesById,
  selectSong,
  (_state: RootState, targetId?: string | null) => targetId,
  (venues, song, id): LinkedRecord => {
    if (!id) {
      return {};
    }
    if (venues.has(id) || song) {
      return {venue: venues.get(id), song};
    }
    for (const venue of venues.values()) {
      const machine = venue.machines.find(other => other.id === id);
      if (machine) {
        return {venue, machine};
      }
    }
    return {};
  },
);
