import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import fastify, {type FastifyInstance} from 'fastify';
import {enforceAccess} from './features/accounts/AccessHook';
import {addAccountRoutes} from './features/accounts/AccountRoutes';
import {addRecordRoutes} from './features/catalogue/RecordRoutes';
import {addFavouriteRoutes} from './features/favourites/FavouriteRoutes';
import {addFeedRoutes} from './features/feeds/FeedRoutes';
import {addHealthRoutes} from './features/health/HealthRoutes';
import {addHistoryRoutes} from './features/history/HistoryRoutes';
import {addImportRoutes} from './features/imports/ImportRoutes';
import {addPlaceRoutes} from './features/places/PlaceRoutes';
import {addReportRoutes} from './features/reports/ReportRoutes';
import {addMachineRoutes} from './features/venues/MachineRoutes';
import {addRegionRoutes} from './features/venues/RegionRoutes';
import {closeConnectionsOnceAnswered} from './http/Draining';
import {allowEmptyBody} from './http/EmptyBody';
import {handleError} from './http/ErrorHandler';
import {logAnswer, loggingOptions} from './http/Logging';
import {guardPath} from './http/Path';
import {Refusal} from './http/Refusal';
import type {ServerContext} from './ServerContext';

const ROUTES = [
  addAccountRoutes,
  addFavouriteRoutes,
  addFeedRoutes,
  addHealthRoutes,
  addHistoryRoutes,
  addImportRoutes,
  addMachineRoutes,
  addPlaceRoutes,
  addRecordRoutes,
  addRegionRoutes,
  addReportRoutes,
];

export const buildServer = (context: ServerContext): FastifyInstance => {
  const app = fastify({
    trustProxy: context.trustProxy,
    frameworkErrors: handleError,
    // A call that arrives on an open connection during a stop is answered too.
    return503OnClosing: false,
    requestTimeout: 300_000,
    // Room for a region's name, percent-encoded.
    routerOptions: {maxParamLength: 1000},
    ...loggingOptions(context.logStream),
  });
  app.decorateRequest('user', null);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new Refusal(404);
  });
  app.addHook('onRequest', allowEmptyBody);
  app.addHook('onResponse', logAnswer);
  closeConnectionsOnceAnswered(app);
  app.register(helmet);
  app.register(rateLimit, {
    max: context.rateLimitPerMinute,
    timeWindow: 60_000,
  });
  app.register(async scope => {
    enforceAccess(scope, context.db);
    scope.addHook('preValidation', guardPath);
    ROUTES.forEach(add => add(scope, context));
  });
  return app;
};
