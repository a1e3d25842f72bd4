import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import type {ServerContext} from '../ServerContext';

// The route's pattern, not its address, which can hold search text.
const describe = (
  request: FastifyRequest,
): {method: string; route?: string} => ({
  method: request.method,
  route: request.routeOptions.url,
});

export const loggingOptions = (
  stream: ServerContext['logStream'],
): FastifyServerOptions => ({
  logController: new LogController({disableRequestLogging: true}),
  logger: stream && {stream, serializers: {req: describe}},
});

export const logAnswer = async (
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> =>
  request.log.info(
    {
      ...describe(request),
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    },
    'answered',
  );
