import {eq} from 'drizzle-orm';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import maxBy from 'lodash/maxBy';
import type {Venue} from '../../../../core/venues/Venue';
import {regionSchema} from '../../../../core/venues/VenueSchema';
import {callerOf, FOR_MAINTAINERS} from '../../http/Access';
import {orNotFound, parse} from '../../http/Refusal';
import {callKeyOf} from '../../http/Repeats';
import type {ServerContext} from '../../ServerContext';
import {readRecords} from '../catalogue/CatalogueReader';
import {venues} from '../catalogue/CatalogueTables';
import {editCatalogue, type CatalogueEdit} from '../catalogue/CatalogueWriter';
import {bodyOver, recordLeftBy, refuseStale} from '../catalogue/Editing';
import {readRegionAliases} from './Regions';

/** A region's revision is that of the venue in it that changed last. */
const latestOf = (within: Venue[]): Venue =>
  orNotFound(maxBy(within, 'revision'));

/** Gives the region's latest venue, as the edit left it. */
const editRegion = async (
  {tx, write}: CatalogueEdit,
  oldName: string,
  request: FastifyRequest,
): Promise<Venue> => {
  const read = async (name: string) => ({
    aliases: (await readRegionAliases(tx, [name])).get(name),
    within: await readRecords(tx, 'venues', eq(venues.region, name)),
  });
  const old = await read(oldName);
  const input = parse(
    regionSchema,
    bodyOver({name: oldName, aliases: orNotFound(old.aliases)}, request),
  );
  refuseStale(latestOf(old.within), request.body);
  // Renamed to another region, it joins that one, which keeps its names.
  const joined = input.name === oldName ? undefined : await read(input.name);
  const {name, aliases} = parse(regionSchema, {
    ...input,
    aliases: [...(joined?.aliases ?? []), ...input.aliases],
  });
  const {records} = await write({
    kind: 'venues',
    action: 'region',
    label: name,
    authorId: callerOf(request).id,
    callKey: callKeyOf(request),
    save: [...old.within, ...(joined?.within ?? [])].map(venue => ({
      ...venue,
      region: name,
      regionAliases: aliases,
    })),
  });
  return latestOf(records);
};

export const addRegionRoutes = (
  app: FastifyInstance,
  {db}: ServerContext,
): void => {
  app.put<{Params: {name: string}}>(
    '/regions/:name',
    FOR_MAINTAINERS,
    request =>
      editCatalogue(db, async edit => {
        const {region, regionAliases, revision} =
          (await recordLeftBy<'venues'>(edit.tx, callKeyOf(request))) ??
          (await editRegion(edit, request.params.name, request));
        return {
          id: region,
          revision,
          name: region,
          aliases: regionAliases,
          venues: await edit.tx.$count(venues, eq(venues.region, region)),
        };
      }),
  );
};
