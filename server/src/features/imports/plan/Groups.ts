import {message} from '../../../../../core/messages/Message';
import type {Row} from '../files/Columns';
import type {Given, Group, PlanInput, RecordRules, Stored} from './Rules';

const ID = /^[\w-]{1,64}$/;

/** Sorts rows into records: by their id, or else by the kind's key. */
export const groupEntries = <Draft, Fields, Part>(
  entries: Given<Fields>[],
  rules: RecordRules<Draft, Fields, Part>,
  {stored, deletedIds, findings}: PlanInput<Draft>,
): Group<Draft, Fields>[] => {
  const storedById = new Map(stored.map(record => [record.id, record]));
  const storedByKey = new Map<string, Stored<Draft>[]>();
  for (const record of stored) {
    const key = rules.keyOf(record);
    storedByKey.set(key, [...(storedByKey.get(key) ?? []), record]);
  }
  const idsInFile = new Set(entries.map(({row}) => row.id));
  const byId = new Map<string, Group<Draft, Fields>>();
  const byKey = new Map<string, Group<Draft, Fields>>();

  const groupWithId = (id: string): Group<Draft, Fields> => {
    const group = byId.get(id) ?? {id, stored: storedById.get(id), entries: []};
    byId.set(id, group);
    return group;
  };

  // A list may number its rows under "id"; only an export has revisions too.
  const hasOurId = ({id, revision}: Row): boolean =>
    storedById.has(id) || (revision !== '' && ID.test(id));

  const findById = ({row, fields}: Given<Fields>): Group<Draft, Fields> => {
    const key = rules.keyOf(fields);
    const namesakes = storedByKey.get(key) ?? [];
    // An export of another server knows the same record by another id.
    const record =
      storedById.get(row.id) ?? namesakes.find(({id}) => !idsInFile.has(id));
    const group = byId.get(row.id) ?? groupWithId(record?.id ?? row.id);
    byId.set(row.id, group);
    idsInFile.add(group.id ?? row.id);
    if (deletedIds.has(row.id)) {
      findings.fault(row, 'revision', message('imports.faults.deleted'));
    }
    if (
      rules.unique &&
      !namesakes.some(({id}) => id === group.id) &&
      (namesakes.length || (byKey.get(key) ?? group) !== group)
    ) {
      findings.fault(row, 'name', message('imports.faults.nameTaken'));
    } else if (!byKey.has(key)) {
      byKey.set(key, group);
    }
    return group;
  };

  const findByKey = ({row, fields}: Given<Fields>): Group<Draft, Fields> => {
    const key = rules.keyOf(fields);
    const namesakes = storedByKey.get(key) ?? [];
    let group = byKey.get(key);
    if (!group) {
      group = namesakes.length ? groupWithId(namesakes[0].id) : {entries: []};
      byKey.set(key, group);
    }
    if (namesakes.length > 1) {
      findings.fault(row, 'id', message('imports.faults.severalRecords'));
    }
    if (row.id) {
      findings.assume('foreignIds', row);
    }
    // Only an id can rename: a looser spelling of the key changes nothing.
    for (const field of group.stored ? rules.keyFields : []) {
      const kept: unknown = group.stored?.[field];
      if (kept && fields[field] !== kept) {
        delete fields[field];
      }
    }
    return group;
  };

  // Ids go first, so that a row added to an export joins its renamed record.
  const found = entries.map(entry => hasOurId(entry.row) && findById(entry));
  const groups = new Set<Group<Draft, Fields>>();
  entries.forEach((entry, index) => {
    const group = found[index] || findByKey(entry);
    group.entries.push(entry);
    groups.add(group);
  });
  return [...groups];
};
