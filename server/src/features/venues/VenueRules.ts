import lookUpZone from '@photostructure/tz-lookup';
import isEqual from 'lodash/isEqual';
import type {Machine, Point, Venue} from '../../../../core/venues/Venue';
import {
  partId,
  sameContent,
  type Stamp,
  type VenueDraft,
  type WriteRules,
} from '../catalogue/Drafts';
import {requireGames} from '../games/GameRules';
import {readRegionAliases} from './Regions';

const zoneAt = ({lat, lon}: Point): string => lookUpZone(lat, lon);

/** A zone that came from the coordinates follows them; a chosen one stays. */
const zoneOf = (draft: VenueDraft, stored?: Venue): string =>
  !draft.timeZone ||
  (draft.timeZone === stored?.timeZone && stored.timeZone === zoneAt(stored))
    ? zoneAt(draft)
    : draft.timeZone;

/** It enters a region, and brings no names for it but those of its old one. */
const needsRegionAliases = (draft: VenueDraft, stored?: Venue): boolean =>
  draft.region !== stored?.region &&
  (!draft.regionAliases.length ||
    isEqual(draft.regionAliases, stored?.regionAliases));

const machinesOf = (
  draft: VenueDraft,
  venueId: string,
  stamp: Stamp,
  stored?: Venue,
): Machine[] =>
  draft.machines.map((given, index) => {
    const machine: Machine = {
      id: given.id ?? partId(venueId, stamp, index),
      venueId,
      revision: stamp.revision,
      gameId: given.gameId,
      version: given.version,
      count: given.count,
      queueMode: given.queueMode,
      note: given.note,
      price: given.price,
      condition: given.condition,
    };
    const old = stored?.machines.find(({id}) => id === machine.id);
    return old && sameContent(old, machine) ? old : machine;
  });

export const venueRules: WriteRules<'venues'> = async (tx, stamp, {save}) => {
  const {revision, action, createdAt} = stamp;
  await requireGames(
    tx,
    save.flatMap(venue => venue.machines),
  );
  const regionAliases = await readRegionAliases(
    tx,
    save.map(venue => venue.region),
  );
  const verbatim = action === 'restore' || action === 'region';

  return (draft, id, stored) => ({
    id,
    revision,
    name: draft.name,
    address: draft.address,
    region: draft.region,
    lat: draft.lat,
    lon: draft.lon,
    aliases: draft.aliases,
    regionAliases:
      !verbatim && needsRegionAliases(draft, stored)
        ? (regionAliases.get(draft.region) ?? [])
        : draft.regionAliases,
    hours: draft.hours,
    hoursNote: draft.hoursNote,
    timeZone: zoneOf(draft, verbatim ? undefined : stored),
    updatedAt: (!stored && draft.updatedAt) || createdAt,
    machines: machinesOf(draft, id, stamp, stored),
  });
};
