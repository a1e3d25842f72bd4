import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import type {Database} from '../../database/Database';
import {Refusal} from '../../http/Refusal';
import {holderOf} from './Tokens';

export const tokenOf = (request: FastifyRequest): string =>
  request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1] ?? '';

/** Holds each route added after this to the `access` that it declares. */
export const enforceAccess = (app: FastifyInstance, db: Database): void => {
  const admit = async (
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<void> => {
    reply.header('Cache-Control', 'no-store');
    const token = tokenOf(request);
    const user = token ? await holderOf(db, token) : null;
    if (!user) {
      throw new Refusal(401);
    }
    const {access} = request.routeOptions.config;
    if (access === 'maintainer' && user.role !== 'maintainer') {
      throw new Refusal(403);
    }
    request.user = user;
  };

  app.addHook('onRoute', route => {
    if (!route.config?.access) {
      throw new Error(`${route.method} ${route.url} declares no access`);
    }
    if (route.config.access !== 'anyone') {
      // After the route's rate limit, and before its body is read.
      route.onRequest = [route.onRequest ?? [], admit].flat();
    }
  });
};
