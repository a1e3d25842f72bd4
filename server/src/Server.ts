import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import fastify, {type FastifyInstance, type FastifyRequest} from 'fastify';
import {enforceAccess} from './features/accounts/AccessHook';
import {addAccountRoutes} from './features/accounts/AccountRoutes';
import {addFavouriteRoutes} from './features/favourites/FavouriteRoutes';
import {addHealthRoutes} from './features/health/HealthRoutes';
import {addReportRoutes} from './features/reports/ReportRoutes';
import {handleError} from './http/ErrorHandler';
import {Refusal} from './http/Refusal';
import type {ServerContext} from './ServerContext';

const ROUTES = [
  addAccountRoutes,
  addFavouriteRoutes,
  addHealthRoutes,
  addReportRoutes,
];

export const buildServer = (context: ServerContext): FastifyInstance => {
  const app = fastify({
    trustProxy: context.trustProxy,
    frameworkErrors: handleError,
    logger: context.logStream && {
      stream: context.logStream,
      // The route's pattern, not its address, which can hold search text.
      serializers: {
        req: (request: FastifyRequest) => ({
          method: request.method,
          url: request.routeOptions.url,
        }),
      },
    },
  });
  app.decorateRequest('user', null);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new Refusal(404);
  });
  app.register(helmet);
  app.register(rateLimit, {
    max: context.rateLimitPerMinute,
    timeWindow: 60_000,
  });
  app.register(async scope => {
    enforceAccess(scope, context.db);
    ROUTES.forEach(add => add(scope, context));
  });
  return app;
};
