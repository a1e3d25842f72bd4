import type {FastifyInstance} from 'fastify';
import {object, string} from 'yup';
import type {List} from '../../../../core/api/Envelope';
import type {Place} from '../../../../core/venues/Venue';
import {FOR_ANYONE} from '../../http/Access';
import {parse} from '../../http/Refusal';
import type {ServerContext} from '../../ServerContext';
import {createPlaceIndex} from './PlaceIndex';

const querySchema = object({q: string().max(200).default('')});

export const addPlaceRoutes = (
  app: FastifyInstance,
  {db}: ServerContext,
): void => {
  const currentSearch = createPlaceIndex(db);

  app.get('/places', FOR_ANYONE, async (request): Promise<List<Place>> => {
    const {q} = parse(querySchema, request.query);
    const search = await currentSearch();
    return {items: search(q)};
  });
};
