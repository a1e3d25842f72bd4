import type {FastifyRequest} from 'fastify';
import isPlainObject from 'lodash/isPlainObject';
import {number, object, type AnyObjectSchema} from 'yup';
import type {FeedKind, FeedRecords} from '../../../../core/catalogue/Feed';
import {message} from '../../../../core/messages/Message';
import type {Database, Queryable, Transaction} from '../../database/Database';
import {callerOf} from '../../http/Access';
import {orNotFound, parse, Refusal} from '../../http/Refusal';
import {callKeyOf, findEarlier} from '../../http/Repeats';
import {readChanges} from '../history/HistoryReader';
import {historyEntries} from '../history/HistoryTables';
import {readRecord} from './CatalogueReader';
import {editCatalogue} from './CatalogueWriter';
import type {Drafts} from './Drafts';

const mayHaveRevision = object({revision: number().integer()});
const hasRevision = object({revision: number().integer().required()});

/** A call's input says, by `revision`, which state its sender was looking at. */
export const refuseStale = (
  stored: {revision: number},
  input: unknown,
  schema: AnyObjectSchema = mayHaveRevision,
): void => {
  const {revision = stored.revision} = parse(schema, input);
  if (revision !== stored.revision) {
    throw new Refusal(409);
  }
};

export const requireRecord = async <Kind extends FeedKind>(
  db: Queryable,
  kind: Kind,
  id: string,
): Promise<FeedRecords[Kind]> => orNotFound(await readRecord(db, kind, id));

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
  refuseStale(stored, request.body, hasRevision);
  return input;
};

export const nameOf = (record: Drafts[FeedKind]): string =>
  'title' in record ? record.title : record.name;

/** A record as an earlier sending of the call left it, if there was one. */
export const recordLeftBy = async <Kind extends FeedKind>(
  tx: Transaction,
  callKey: string | undefined,
): Promise<FeedRecords[Kind] | undefined> => {
  const entry = await findEarlier(tx, historyEntries, callKey);
  const [change] = entry ? await readChanges(tx, entry, '', 1) : [];
  return change?.after as FeedRecords[Kind] | undefined;
};

/**
 * Writes one record in the caller's name, and gives it as stored. A repeated
 * call writes nothing, and gives the record as the first one left it.
 */
export const saveRecord = <Kind extends FeedKind>(
  db: Database,
  request: FastifyRequest,
  kind: Kind,
  makeDraft: (tx: Transaction) => Drafts[Kind] | Promise<Drafts[Kind]>,
): Promise<FeedRecords[Kind]> =>
  editCatalogue(db, async ({tx, write}) => {
    const callKey = callKeyOf(request);
    const earlier = await recordLeftBy<Kind>(tx, callKey);
    if (earlier) {
      return earlier;
    }
    const draft = await makeDraft(tx);
    const {records} = await write({
      kind,
      action: draft.id ? 'edit' : 'create',
      label: nameOf(draft),
      authorId: callerOf(request).id,
      callKey,
      save: [draft],
    });
    return records[0];
  });
