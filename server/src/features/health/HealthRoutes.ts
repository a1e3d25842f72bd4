import {sql} from 'drizzle-orm';
import type {FastifyInstance} from 'fastify';
import {FOR_ANYONE} from '../../http/Access';
import type {ServerContext} from '../../ServerContext';

export const addHealthRoutes = (
  app: FastifyInstance,
  {db}: ServerContext,
): void => {
  app.get('/health', FOR_ANYONE, async () => {
    await db.execute(sql`select 1`);
    return {status: 'ok'};
  });
};
