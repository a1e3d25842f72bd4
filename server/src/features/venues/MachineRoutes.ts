import {eq} from 'drizzle-orm';
import type {FastifyInstance} from 'fastify';
import {message} from '../../../../core/messages/Message';
import type {Venue} from '../../../../core/venues/Venue';
import {machineSchema, MAX_MACHINES} from '../../../../core/venues/VenueSchema';
import type {Transaction} from '../../database/Database';
import {FOR_MAINTAINERS} from '../../http/Access';
import type {ById} from '../../http/Path';
import {orNotFound, parse, Refusal} from '../../http/Refusal';
import type {ServerContext} from '../../ServerContext';
import {machines} from '../catalogue/CatalogueTables';
import {
  refuseStale,
  requireRecord,
  revised,
  saveRecord,
} from '../catalogue/Editing';

const locateMachine = async (
  tx: Transaction,
  id: string,
): Promise<{venue: Venue; index: number}> => {
  const [row] = await tx.select().from(machines).where(eq(machines.id, id));
  const {venueId, position} = orNotFound(row);
  return {venue: await requireRecord(tx, 'venues', venueId), index: position};
};

/** A machine travels inside its venue, so each of these saves the venue. */
export const addMachineRoutes = (
  app: FastifyInstance,
  {db}: ServerContext,
): void => {
  app.post<ById>(
    '/venues/:id/machines',
    FOR_MAINTAINERS,
    async (request, reply) => {
      const saved = await saveRecord(db, request, 'venues', async tx => {
        const venue = await requireRecord(tx, 'venues', request.params.id);
        if (venue.machines.length >= MAX_MACHINES) {
          throw new Refusal(
            422,
            message('fields.tooMany', {max: MAX_MACHINES}),
          );
        }
        const added = parse(machineSchema, request.body);
        return {...venue, machines: [...venue.machines, added]};
      });
      return reply.code(201).send(saved.machines.at(-1));
    },
  );

  app.put<ById>('/machines/:id', FOR_MAINTAINERS, async request => {
    const saved = await saveRecord(db, request, 'venues', async tx => {
      const {venue, index} = await locateMachine(tx, request.params.id);
      const stored = venue.machines[index];
      const input = parse(machineSchema, revised(stored, request));
      return {
        ...venue,
        machines: venue.machines.with(index, {...stored, ...input}),
      };
    });
    return saved.machines.find(({id}) => id === request.params.id);
  });

  app.delete<ById>('/machines/:id', FOR_MAINTAINERS, async (request, reply) => {
    await saveRecord(db, request, 'venues', async tx => {
      const {venue, index} = await locateMachine(tx, request.params.id);
      refuseStale(venue.machines[index], request.query);
      return {...venue, machines: venue.machines.toSpliced(index, 1)};
    });
    return reply.code(204).send();
  });
};
