import type {Song} from '../songs/Song';
import type {SongInput} from '../songs/SongSchema';
import {findNearDuplicate} from '../venues/NearDuplicate';
import type {NearVenue} from '../venues/Nearest';
import type {Machine, Venue} from '../venues/Venue';
import type {MachineInput, VenueInput} from '../venues/VenueSchema';

// Each finds a listed record that the one being saved probably repeats.

/** A likeness that the stored venue already had was accepted before. */
export const twinVenue = (
  venues: readonly Venue[],
  input: VenueInput,
  stored?: Venue,
): NearVenue | undefined => {
  const twin = findNearDuplicate(venues, {...input, id: stored?.id});
  const known = stored && findNearDuplicate(venues, stored);
  return twin?.venue === known?.venue ? undefined : twin;
};

export const twinMachine = (
  machines: readonly Machine[],
  {gameId, version}: MachineInput,
): Machine | undefined =>
  machines.find(other => other.gameId === gameId && other.version === version);

export const twinSong = (
  songs: readonly Song[],
  {gameId, title, artist}: SongInput,
): Song | undefined =>
  songs.find(
    other =>
      other.title === title &&
      other.artist === artist &&
      other.gameId === gameId,
  );
