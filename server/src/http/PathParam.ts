import type {FastifyRequest} from 'fastify';
import {Refusal} from './Refusal';

/** A part of the route's path. One that the database cannot hold names nothing. */
export const pathParam = (request: FastifyRequest, name: string): string => {
  const value = (request.params as Record<string, string>)[name];
  if (value.includes('\0')) {
    throw new Refusal(404);
  }
  return value;
};
