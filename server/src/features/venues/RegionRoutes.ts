import type {FastifyInstance} from 'fastify';
import {regionSchema} from '../../../../core/venues/VenueSchema';
import {isAnyOf} from '../../database/Bulk';
import {callerOf, FOR_MAINTAINERS} from '../../http/Access';
import {parse, Refusal} from '../../http/Refusal';
import type {ServerContext} from '../../ServerContext';
import {readRecords} from '../catalogue/CatalogueReader';
import {venues} from '../catalogue/CatalogueTables';
import {editCatalogue} from '../catalogue/CatalogueWriter';
import {bodyOver} from '../catalogue/Editing';
import {readRegionAliases} from './Regions';

export const addRegionRoutes = (
  app: FastifyInstance,
  {db}: ServerContext,
): void => {
  app.put<{Params: {name: string}}>(
    '/regions/:name',
    FOR_MAINTAINERS,
    request =>
      editCatalogue(db, async ({tx, write}) => {
        const oldName = request.params.name;
        const aliasesOf = async (
          region: string,
        ): Promise<string[] | undefined> =>
          (await readRegionAliases(tx, [region])).get(region);
        const oldAliases = await aliasesOf(oldName);
        if (!oldAliases) {
          throw new Refusal(404);
        }
        const input = parse(
          regionSchema,
          bodyOver({name: oldName, aliases: oldAliases}, request),
        );
        // Renamed to another region, it joins that one, which keeps its names.
        const joined = input.name !== oldName && (await aliasesOf(input.name));
        const {name, aliases} = parse(regionSchema, {
          ...input,
          aliases: [...(joined || []), ...input.aliases],
        });
        const within = await readRecords(
          tx,
          'venues',
          isAnyOf(venues.region, [oldName, name]),
        );
        await write({
          kind: 'venues',
          action: 'region',
          label: name,
          authorId: callerOf(request).id,
          save: within.map(venue => ({
            ...venue,
            region: name,
            regionAliases: aliases,
          })),
        });
        return {name, aliases, venues: within.length};
      }),
  );
};
