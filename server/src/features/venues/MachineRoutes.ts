import {eq} from 'drizzle-orm';
import type {FastifyInstance} from 'fastify';
import {message} from '../../../../core/messages/Message';
import type {Venue} from '../../../../core/venues/Venue';
import {machineSchema, MAX_MACHINES} from '../../../../core/venues/VenueSchema';
import type {Transaction} from '../../database/Database';
import {FOR_MAINTAINERS} from '../../http/Access';
import {parse, Refusal} from '../../http/Refusal';
import type {ServerContext} from '../../ServerContext';
import {machines} from '../catalogue/CatalogueTables';
import {editCatalogue} from '../catalogue/CatalogueWriter';
import {
  refuseStaleDelete,
  requireRecord,
  revised,
  saveRecord,
  type ById,
} from '../catalogue/Editing';

const locateMachine = async (
  tx: Transaction,
  id: string,
): Promise<{venue: Venue; index: number}> => {
  const [row] = await tx.select().from(machines).where(eq(machines.id, id));
  if (!row) {
    throw new Refusal(404);
  }
  const venue = await requireRecord(tx, 'venues', row.venueId);
  return {venue, index: row.position};
};

/** A machine travels inside its venue, so each of these saves the venue. */
export const addMachineRoutes = (
  app: FastifyInstance,
  {db}: ServerContext,
): void => {
  app.post<ById>('/venues/:id/machines', FOR_MAINTAINERS, (request, reply) =>
    editCatalogue(db, async edit => {
      const venue = await requireRecord(edit.tx, 'venues', request.params.id);
      if (venue.machines.length >= MAX_MACHINES) {
        throw new Refusal(422, message('fields.tooMany', {max: MAX_MACHINES}));
      }
      const saved = await saveRecord(edit, request, 'venues', {
        ...venue,
        machines: [...venue.machines, parse(machineSchema, request.body)],
      });
      reply.code(201);
      return saved.machines.at(-1);
    }),
  );

  app.put<ById>('/machines/:id', FOR_MAINTAINERS, request =>
    editCatalogue(db, async edit => {
      const {venue, index} = await locateMachine(edit.tx, request.params.id);
      const stored = venue.machines[index];
      const input = parse(machineSchema, revised(stored, request));
      const saved = await saveRecord(edit, request, 'venues', {
        ...venue,
        machines: venue.machines.with(index, {...stored, ...input}),
      });
      return saved.machines[index];
    }),
  );

  app.delete<ById>('/machines/:id', FOR_MAINTAINERS, async (request, reply) => {
    await editCatalogue(db, async edit => {
      const {venue, index} = await locateMachine(edit.tx, request.params.id);
      refuseStaleDelete(venue.machines[index], request);
      await saveRecord(edit, request, 'venues', {
        ...venue,
        machines: venue.machines.toSpliced(index, 1),
      });
    });
    return reply.code(204).send();
  });
};
