import type {FastifyInstance} from 'fastify';

/**
 * Node closes only the connections that are idle when the server starts to
 * close. One that was mid-call would then hold it open for its keep-alive time.
 */
export const closeConnectionsOnceAnswered = (app: FastifyInstance): void => {
  let timer: ReturnType<typeof setInterval> | undefined;
  app.addHook('preClose', async () => {
    timer = setInterval(() => app.server.closeIdleConnections(), 100);
  });
  app.addHook('onClose', async () => clearInterval(timer));
};
