import type {FastifyRequest} from 'fastify';
import isPlainObject from 'lodash/isPlainObject';
import {number, object} from 'yup';
import type {FeedKind, FeedRecords} from '../../../../core/catalogue/Feed';
import {message} from '../../../../core/messages/Message';
import type {Queryable} from '../../database/Database';
import {callerOf} from '../../http/Access';
import {parse, Refusal} from '../../http/Refusal';
import {readRecord} from './CatalogueReader';
import type {CatalogueEdit} from './CatalogueWriter';
import type {Drafts} from './Drafts';

export interface ById {
  Params: {id: string};
}

const mayHaveRevision = object({revision: number().integer()});
const hasRevision = object({revision: number().integer().required()});

const refuseStale = (stored: {revision: number}, seen?: number): void => {
  if (seen !== undefined && seen !== stored.revision) {
    throw new Refusal(409);
  }
};

export const requireRecord = async <Kind extends FeedKind>(
  db: Queryable,
  kind: Kind,
  id: string,
): Promise<FeedRecords[Kind]> => {
  const record = await readRecord(db, kind, id);
  if (!record) {
    throw new Refusal(404);
  }
  return record;
};

/** A PUT's body over the stored record, so that a field left out is kept. */
export const bodyOver = (stored: object, {body}: FastifyRequest): object => {
  if (!isPlainObject(body)) {
    throw new Refusal(422, message('errors.unreadable'));
  }
  return {...stored, ...(body as object)};
};

/** `bodyOver`, where the body must carry the stored revision. */
export const revised = (
  stored: {revision: number},
  request: FastifyRequest,
): object => {
  const input = bodyOver(stored, request);
  refuseStale(stored, parse(hasRevision, request.body).revision);
  return input;
};

/** A DELETE may say, by `?revision=`, which state its sender was looking at. */
export const refuseStaleDelete = (
  stored: {revision: number},
  {query}: FastifyRequest,
): void => refuseStale(stored, parse(mayHaveRevision, query).revision);

export const nameOf = (record: Drafts[FeedKind]): string =>
  'title' in record ? record.title : record.name;

/** Writes one record in the caller's name, and gives it as stored. */
export const saveRecord = async <Kind extends FeedKind>(
  {write}: CatalogueEdit,
  request: FastifyRequest,
  kind: Kind,
  draft: Drafts[Kind],
): Promise<FeedRecords[Kind]> => {
  const {records} = await write({
    kind,
    action: draft.id ? 'edit' : 'create',
    label: nameOf(draft),
    authorId: callerOf(request).id,
    save: [draft],
  });
  return records[0];
};
