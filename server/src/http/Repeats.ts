import {createHash} from 'node:crypto';
import {eq} from 'drizzle-orm';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';
import type {FastifyRequest} from 'fastify';
import {object} from 'yup';
import {storableText} from '../../../core/validation/Text';
import type {Queryable} from '../database/Database';
import {callerOf} from './Access';
import {parse} from './Refusal';

const headerSchema = object({idempotencyKey: storableText(200)});

/** The same for one caller's calls to one path with one `Idempotency-Key`. */
export const callKeyOf = (request: FastifyRequest): string | undefined => {
  const {method, routeOptions, params, headers} = request;
  const {idempotencyKey} = parse(headerSchema, {
    idempotencyKey: headers['idempotency-key'],
  });
  const call = [callerOf(request).id, method, routeOptions.url, params];
  return idempotencyKey
    ? createHash('sha256')
        .update(JSON.stringify([...call, idempotencyKey]))
        .digest('base64url')
    : undefined;
};

/** The row that an earlier sending of the call stored, if one did. */
export const findEarlier = async <Table extends PgTable & {callKey: PgColumn}>(
  db: Queryable,
  table: Table,
  callKey: string | undefined,
): Promise<Table['$inferSelect'] | undefined> => {
  const [row] = callKey
    ? await db
        .select()
        .from(table as PgTable)
        .where(eq(table.callKey, callKey))
    : [];
  return row;
};
