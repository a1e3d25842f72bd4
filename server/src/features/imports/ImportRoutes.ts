import multipart from '@fastify/multipart';
import type {FastifyInstance} from 'fastify';
import {FEED_KINDS} from '../../../../core/catalogue/Feed';
import {callerOf, FOR_MAINTAINERS} from '../../http/Access';
import type {ById} from '../../http/Path';
import {orNotFound} from '../../http/Refusal';
import type {ServerContext} from '../../ServerContext';
import {readImportUpload} from './ImportUpload';
import {createJobQueue} from './jobs/JobQueue';
import {readJob} from './jobs/Jobs';

export const addImportRoutes = (
  app: FastifyInstance,
  {db}: ServerContext,
): void => {
  const queue = createJobQueue(db, app.log);
  app.addHook('onClose', async () => queue.stop());

  app.register(async uploads => {
    await uploads.register(multipart);
    uploads.post<{Params: {kind: string}}>(
      '/imports/:kind',
      FOR_MAINTAINERS,
      async (request, reply) => {
        const kind = FEED_KINDS.find(known => known === request.params.kind);
        const job = await queue.start({
          kind: orNotFound(kind),
          authorId: callerOf(request).id,
          ...(await readImportUpload(request)),
        });
        return reply.code(202).send(job);
      },
    );
  });

  app.get<ById>('/imports/:id', FOR_MAINTAINERS, async ({params}) =>
    orNotFound(await readJob(db, params.id)),
  );
};
