import multipart from '@fastify/multipart';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import pickBy from 'lodash/pickBy';
import {number, object, string} from 'yup';
import {REPORT_STATUSES} from '../../../../core/reports/Report';
import {replySchema} from '../../../../core/reports/ReportSchema';
import {callerOf, FOR_MAINTAINERS, FOR_MEMBERS} from '../../http/Access';
import type {ById} from '../../http/Path';
import {parse} from '../../http/Refusal';
import {callKeyOf} from '../../http/Repeats';
import type {ServerContext} from '../../ServerContext';
import {addReply, deleteReport, moveReport} from './ReportChanges';
import {fileReport} from './ReportFiling';
import {readImage, readOwnReports, readQueue, readThread} from './ReportReader';
import {readUpload} from './ReportUpload';

const statusSchema = string().oneOf(REPORT_STATUSES);
const moveSchema = object({status: statusSchema.required()});
const querySchema = object({
  status: statusSchema,
  cursor: number().integer().min(1).max(Number.MAX_SAFE_INTEGER),
  size: string()
    .oneOf(['large', 'thumb'] as const)
    .default('large'),
});

/** An empty parameter counts as left out. */
const queryOf = (request: FastifyRequest) =>
  parse(querySchema, pickBy(request.query as object));

export const addReportRoutes = (
  app: FastifyInstance,
  context: ServerContext,
): void => {
  const {db} = context;

  app.register(async uploads => {
    await uploads.register(multipart);
    uploads.post('/reports', FOR_MEMBERS, async (request, reply) => {
      const user = callerOf(request);
      const id = await fileReport(context, {
        user,
        callKey: callKeyOf(request),
        ...(await readUpload(request)),
      });
      return reply.code(201).send(await readThread(db, user, id));
    });
  });

  app.get('/reports', FOR_MEMBERS, async request =>
    readOwnReports(db, callerOf(request), queryOf(request).cursor),
  );

  app.get<ById>('/reports/:id', FOR_MEMBERS, async request =>
    readThread(db, callerOf(request), request.params.id),
  );

  app.delete<ById>('/reports/:id', FOR_MEMBERS, async (request, reply) => {
    await deleteReport(db, callerOf(request), request.params.id);
    return reply.code(204).send();
  });

  app.post<ById>(
    '/reports/:id/replies',
    FOR_MEMBERS,
    async (request, reply) => {
      const added = await addReply(db, callerOf(request), {
        reportId: request.params.id,
        body: parse(replySchema, request.body).body,
        callKey: callKeyOf(request),
      });
      return reply.code(201).send(added);
    },
  );

  app.get<{Params: {key: string}}>(
    '/images/:key',
    FOR_MEMBERS,
    async (request, reply) => {
      const jpeg = await readImage(
        db,
        callerOf(request),
        request.params.key,
        queryOf(request).size,
      );
      return reply.type('image/jpeg').send(jpeg);
    },
  );

  app.get('/report-queue', FOR_MAINTAINERS, async request => {
    const {status, cursor} = queryOf(request);
    return readQueue(db, status, cursor);
  });

  app.patch<ById>('/reports/:id', FOR_MAINTAINERS, async request => {
    const user = callerOf(request);
    const id = request.params.id;
    await moveReport(db, user, id, parse(moveSchema, request.body).status);
    return readThread(db, user, id);
  });
};
