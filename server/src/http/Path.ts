import type {FastifyRequest} from 'fastify';
import {Refusal} from './Refusal';

/** For a route with `:id` in its path. */
export interface ById {
  Params: {id: string};
}

/** PostgreSQL throws on NUL, and no record's id or name holds one. */
export const guardPath = async (request: FastifyRequest): Promise<void> => {
  const names: string[] = Object.values(request.params ?? {});
  if (names.some(name => name.includes('\0'))) {
    throw new Refusal(404);
  }
};
