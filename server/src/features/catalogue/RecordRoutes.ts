import type {FastifyInstance} from 'fastify';
import {array} from 'yup';
import {
  FEED_KINDS,
  type FeedKind,
  type FeedRecords,
} from '../../../../core/catalogue/Feed';
import {gameSchema} from '../../../../core/games/GameSchema';
import {songSchema} from '../../../../core/songs/SongSchema';
import {
  machineSchema,
  MAX_MACHINES,
  venueSchema,
} from '../../../../core/venues/VenueSchema';
import type {Database} from '../../database/Database';
import {callerOf, FOR_MAINTAINERS} from '../../http/Access';
import type {ById} from '../../http/Path';
import {parse} from '../../http/Refusal';
import type {ServerContext} from '../../ServerContext';
import {withOwnIds} from '../songs/SongRules';
import {editCatalogue} from './CatalogueWriter';
import type {Drafts} from './Drafts';
import {
  nameOf,
  refuseStale,
  requireRecord,
  revised,
  saveRecord,
} from './Editing';

const newVenueSchema = venueSchema.shape({
  machines: array(machineSchema).max(MAX_MACHINES).default([]),
});

const PARSERS: {
  [Kind in FeedKind]: (
    input: unknown,
    stored?: FeedRecords[Kind],
  ) => Drafts[Kind];
} = {
  games: input => parse(gameSchema, input),
  venues: (input, stored) =>
    stored
      ? {...parse(venueSchema, input), machines: stored.machines}
      : parse(newVenueSchema, input),
  songs: (input, stored) => {
    const song = parse(songSchema, input);
    return {...song, charts: withOwnIds(song.charts, stored?.charts ?? [])};
  },
};

const addRoutesFor = <Kind extends FeedKind>(
  app: FastifyInstance,
  db: Database,
  kind: Kind,
): void => {
  app.post(`/${kind}`, FOR_MAINTAINERS, async (request, reply) => {
    const draft = PARSERS[kind](request.body);
    reply.code(201);
    return saveRecord(db, request, kind, () => draft);
  });

  app.put<ById>(`/${kind}/:id`, FOR_MAINTAINERS, request =>
    saveRecord(db, request, kind, async tx => {
      const stored = await requireRecord(tx, kind, request.params.id);
      const draft = PARSERS[kind](revised(stored, request), stored);
      return {...draft, id: stored.id};
    }),
  );

  app.delete<ById>(`/${kind}/:id`, FOR_MAINTAINERS, async (request, reply) => {
    await editCatalogue(db, async ({tx, write}) => {
      const stored = await requireRecord(tx, kind, request.params.id);
      refuseStale(stored, request.query);
      await write({
        kind,
        action: 'delete',
        label: nameOf(stored),
        authorId: callerOf(request).id,
        remove: [stored.id],
      });
    });
    return reply.code(204).send();
  });
};

export const addRecordRoutes = (
  app: FastifyInstance,
  {db}: ServerContext,
): void => FEED_KINDS.forEach(kind => addRoutesFor(app, db, kind));
