import lookUpZone from '@photostructure/tz-lookup';
import {and, desc, sql} from 'drizzle-orm';
import isEqual from 'lodash/isEqual';
import type {Machine, Point, Venue} from '../../../../core/venues/Venue';
import {isAnyOf} from '../../database/Bulk';
import type {Transaction} from '../../database/Database';
import {venues} from '../catalogue/CatalogueTables';
import {
  partId,
  sameContent,
  type VenueDraft,
  type WriteRules,
} from '../catalogue/Drafts';
import {requireGames} from '../games/GameRules';

const zoneAt = ({lat, lon}: Point): string => lookUpZone(lat, lon);

/** A zone that came from the coordinates follows them; a chosen one stays. */
const zoneOf = (draft: VenueDraft, stored?: Venue): string =>
  !draft.timeZone ||
  (draft.timeZone === stored?.timeZone && stored.timeZone === zoneAt(stored))
    ? zoneAt(draft)
    : draft.timeZone;

const readRegionAliases = async (
  tx: Transaction,
  drafts: readonly VenueDraft[],
): Promise<Map<string, string[]>> => {
  const regions = new Set(drafts.map(draft => draft.region).filter(Boolean));
  const rows = await tx
    .selectDistinctOn([venues.region], {
      region: venues.region,
      aliases: venues.regionAliases,
    })
    .from(venues)
    .where(
      and(
        isAnyOf(venues.region, [...regions]),
        sql`cardinality(${venues.regionAliases}) > 0`,
      ),
    )
    .orderBy(venues.region, desc(venues.revision));
  return new Map(rows.map(row => [row.region, row.aliases]));
};

/** It enters a region, and brings no names for it but those of its old one. */
const needsRegionAliases = (draft: VenueDraft, stored?: Venue): boolean =>
  draft.region !== stored?.region &&
  (!draft.regionAliases.length ||
    isEqual(draft.regionAliases, stored?.regionAliases));

const machinesOf = (
  draft: VenueDraft,
  venueId: string,
  revision: number,
  stored?: Venue,
): Machine[] =>
  draft.machines.map((given, index) => {
    const machine: Machine = {
      id: given.id ?? partId(venueId, revision, index),
      venueId,
      revision,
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

export const venueRules: WriteRules<'venues'> = async (
  tx,
  {revision, action, createdAt, save},
) => {
  await requireGames(
    tx,
    save.flatMap(venue => venue.machines),
  );
  const regionAliases = await readRegionAliases(tx, save);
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
    machines: machinesOf(draft, id, revision, stored),
  });
};
