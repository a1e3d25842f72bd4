import {
  isRestorable,
  type RecordChange,
  type RestoreResult,
} from '../../../../core/history/History';
import {message} from '../../../../core/messages/Message';
import {Refusal} from '../../http/Refusal';
import type {CatalogueEdit} from '../catalogue/CatalogueWriter';
import {readChanges, requireEntry} from './HistoryReader';

const BATCH_SIZE = 500;

/** Puts back what an entry changed, as a new entry that can itself be undone. */
export const restoreEntry = async (
  {tx, write}: CatalogueEdit,
  entryId: string,
  authorId: string,
): Promise<RestoreResult> => {
  const entry = await requireEntry(tx, entryId);
  const save: NonNullable<RecordChange['before']>[] = [];
  const remove: string[] = [];
  let skipped = 0;

  let changes: RecordChange[] = [];
  do {
    const lastId = changes.at(-1)?.recordId ?? '';
    changes = await readChanges(tx, entry, lastId, BATCH_SIZE);
    for (const change of changes) {
      if (!isRestorable(entry.action, change)) {
        skipped++;
      } else if (change.before) {
        save.push(change.before);
      } else {
        remove.push(change.recordId);
      }
    }
  } while (changes.length === BATCH_SIZE);

  const {added, updated, deleted} = await write({
    kind: entry.kind,
    action: 'restore',
    label: entry.label,
    authorId,
    save,
    remove,
  });
  const restored = added + updated + deleted;
  if (!restored) {
    throw new Refusal(409, message('catalogue.nothingToRestore'));
  }
  return {restored, skipped};
};
