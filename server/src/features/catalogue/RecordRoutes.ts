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
import {parse} from '../../http/Refusal';
import type {ServerContext} from '../../ServerContext';
import {editCatalogue} from './CatalogueWriter';
import type {Drafts} from './Drafts';
import {
  nameOf,
  refuseStaleDelete,
  requireRecord,
  revised,
  saveRecord,
  type ById,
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
    // A chart with an id that is not this song's, or is repeated, is a new one.
    const unclaimed = new Set(stored?.charts.map(chart => chart.id));
    const charts = song.charts.map(chart =>
      chart.id && unclaimed.delete(chart.id)
        ? chart
        : {...chart, id: undefined},
    );
    return {...song, charts};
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
    return editCatalogue(db, edit => saveRecord(edit, request, kind, draft));
  });

  app.put<ById>(`/${kind}/:id`, FOR_MAINTAINERS, request =>
    editCatalogue(db, async edit => {
      const stored = await requireRecord(edit.tx, kind, request.params.id);
      const draft = PARSERS[kind](revised(stored, request), stored);
      return saveRecord(edit, request, kind, {...draft, id: stored.id});
    }),
  );

  app.delete<ById>(`/${kind}/:id`, FOR_MAINTAINERS, async (request, reply) => {
    await editCatalogue(db, async ({tx, write}) => {
      const stored = await requireRecord(tx, kind, request.params.id);
      refuseStaleDelete(stored, request);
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
