import {and, desc, eq} from 'drizzle-orm';
import type {FastifyInstance} from 'fastify';
import type {Favourite} from '../../../../core/accounts/User';
import type {List} from '../../../../core/api/Envelope';
import {causeOf} from '../../Failure';
import {callerOf, FOR_MEMBERS} from '../../http/Access';
import {Refusal} from '../../http/Refusal';
import type {ServerContext} from '../../ServerContext';
import {favourites} from './FavouriteTables';

type OneVenue = {Params: {venueId: string}};

const FOREIGN_KEY_VIOLATION = '23503';

export const addFavouriteRoutes = (
  app: FastifyInstance,
  {db}: ServerContext,
): void => {
  app.get(
    '/favourites',
    FOR_MEMBERS,
    async (request): Promise<List<Favourite>> => ({
      items: await db
        .select()
        .from(favourites)
        .where(eq(favourites.userId, callerOf(request).id))
        .orderBy(desc(favourites.createdAt)),
    }),
  );

  app.put<OneVenue>(
    '/favourites/:venueId',
    FOR_MEMBERS,
    async (request, reply) => {
      await db
        .insert(favourites)
        .values({
          userId: callerOf(request).id,
          venueId: request.params.venueId,
        })
        .onConflictDoNothing()
        .catch(error => {
          throw causeOf(error).code === FOREIGN_KEY_VIOLATION
            ? new Refusal(404)
            : error;
        });
      return reply.code(204).send();
    },
  );

  app.delete<OneVenue>(
    '/favourites/:venueId',
    FOR_MEMBERS,
    async (request, reply) => {
      await db
        .delete(favourites)
        .where(
          and(
            eq(favourites.userId, callerOf(request).id),
            eq(favourites.venueId, request.params.venueId),
          ),
        );
      return reply.code(204).send();
    },
  );
};
