import {
  isRestorable,
  type RecordChange,
  type RestoreResult,
} from '../../../../core/history/History';
import {message} from '../../../../core/messages/Message';
import {Refusal} from '../../http/Refusal';
import {findEarlier} from '../../http/Repeats';
import type {CatalogueEdit} from '../catalogue/CatalogueWriter';
import {readChanges, requireEntry} from './HistoryReader';
import {historyEntries} from './HistoryTables';

const BATCH_SIZE = 500;

type Counts = Record<'added' | 'updated' | 'deleted', number>;

const sizeOf = ({added, updated, deleted}: Counts): number =>
  added + updated + deleted;

const resultOf = (entry: Counts, undoing: Counts): RestoreResult => ({
  restored: sizeOf(undoing),
  skipped: sizeOf(entry) - sizeOf(undoing),
});

/** Puts back what an entry changed, as a new entry that can itself be undone. */
export const restoreEntry = async (
  {tx, write}: CatalogueEdit,
  entryId: string,
  caller: {authorId: string; callKey: string | undefined},
): Promise<RestoreResult> => {
  const entry = await requireEntry(tx, entryId);
  const earlier = await findEarlier(tx, historyEntries, caller.callKey);
  if (earlier) {
    return resultOf(entry, earlier);
  }
  const save: NonNullable<RecordChange['before']>[] = [];
  const remove: string[] = [];

  let changes: RecordChange[] = [];
  do {
    const lastId = changes.at(-1)?.recordId ?? '';
    changes = await readChanges(tx, entry, lastId, BATCH_SIZE);
    for (const change of changes.filter(one =>
      isRestorable(entry.action, one),
    )) {
      if (change.before) {
        save.push(change.before);
      } else {
        remove.push(change.recordId);
      }
    }
  } while (changes.length === BATCH_SIZE);

  const undoing = await write({
    kind: entry.kind,
    action: 'restore',
    label: entry.label,
    ...caller,
    save,
    remove,
  });
  if (!sizeOf(undoing)) {
    throw new Refusal(409, message('catalogue.nothingToRestore'));
  }
  return resultOf(entry, undoing);
};
