import isEqual from 'lodash/isEqual';
import type {FeedKind} from '../../../../../core/catalogue/Feed';
import type {ImportCounts} from '../../../../../core/imports/Import';
import {message} from '../../../../../core/messages/Message';
import {readWholeNumber} from '../../../../../core/text/TypedNumber';
import {LAYOUTS, type Row} from '../files/Columns';
import type {Findings} from '../Findings';
import {readCells} from './CellReaders';
import {groupEntries} from './Groups';
import {merge} from './Merge';
import {matchParts, type Slot} from './Parts';
import type {
  Group,
  Identified,
  PartRules,
  PlanInput,
  RecordRules,
} from './Rules';

export interface Plan<Draft> {
  /** Only the records that are new or would change. */
  drafts: Draft[];
  records: ImportCounts;
  parts: ImportCounts | null;
}

const noCounts = (): ImportCounts => ({
  added: 0,
  updated: 0,
  unchanged: 0,
  skipped: 0,
});

/** Rows exported before the record's last edit, which would now change it. */
const staleRows = <Draft, Fields, Part>(
  {stored, entries}: Group<Draft, Fields>,
  slots: Slot<Part>[],
  rules: RecordRules<Draft, Fields, Part>,
): Set<Row> => {
  const isOld = ({row}: {row: Row}): boolean =>
    !!stored &&
    row.revision !== '' &&
    readWholeNumber(row.revision) !== stored.revision;
  const changing = [
    ...entries
      .filter(isOld)
      .filter(({fields}) => !isEqual(rules.apply(fields, stored), stored)),
    ...slots.flatMap(slot =>
      slot.entries
        .filter(isOld)
        .filter(
          ({fields}) =>
            !isEqual(
              rules.parts?.apply(fields, slot.stored, stored),
              slot.stored,
            ),
        ),
    ),
  ];
  return new Set(changing.map(({row}) => row));
};

/** An exported id is kept only in a form that no other record's part can have. */
const isPartId = (id = '', ownerId?: string): boolean =>
  !!ownerId && /^(.+)-\w{1,20}$/.exec(id)?.[1] === ownerId;

/** A record's parts after the import: the stored ones, then the new. */
const applyParts = <Draft, Part extends Identified>(
  {id, stored: owner}: Group<Draft, unknown>,
  slots: Slot<Part>[],
  rules: PartRules<Draft, Part>,
  counts: ImportCounts,
  findings: Findings,
): Part[] => {
  const parts = owner ? [...rules.of(owner)] : [];
  for (const slot of slots) {
    const valid = slot.entries.filter(({row}) => findings.isValid(row));
    if (!slot.stored && parts.length >= rules.max) {
      const cause = message('imports.faults.tooManyRows', {max: rules.max});
      valid.splice(0).forEach(({row}) => findings.fault(row, null, cause));
    }
    if (!valid.length) {
      counts.skipped++;
      continue;
    }
    for (const {row, fields} of valid.slice(1)) {
      if (isEqual(fields, valid[0].fields)) {
        findings.assume('repeated', row);
      }
    }
    const given = merge(valid, findings);
    const part = rules.apply(given.fields, slot.stored, owner);
    if (!slot.stored) {
      counts.added++;
      parts.push(
        !owner && isPartId(slot.id, id) ? {...part, id: slot.id} : part,
      );
      rules.onAdded?.(given);
    } else if (isEqual(part, slot.stored)) {
      counts.unchanged++;
    } else {
      counts.updated++;
      parts[parts.indexOf(slot.stored)] = part;
    }
  }
  return parts;
};

/** Works out what a file's valid rows would change. Touches no database. */
export const planRecords = <
  Draft extends Identified,
  Fields,
  Part extends Identified,
>(
  kind: FeedKind,
  rules: RecordRules<Draft, Fields, Part>,
  input: PlanInput<Draft>,
): Plan<Draft> => {
  const {rows, findings} = input;
  const {required, partId} = LAYOUTS[kind];
  const entries = rows.map(row => {
    for (const column of required) {
      if (!row[column]) {
        findings.fault(row, column, message('imports.faults.missing'));
      }
    }
    return {row, fields: readCells(rules.readers, row, findings)};
  });

  const drafts: Draft[] = [];
  const records = noCounts();
  const partCounts = noCounts();
  for (const group of groupEntries(entries, rules, input)) {
    const {id, stored} = group;
    const slots = rules.parts
      ? matchParts(group, rules.parts, partId, findings)
      : [];
    for (const row of staleRows(group, slots, rules)) {
      findings.fault(row, 'revision', message('imports.faults.stale'));
    }
    const parts = rules.parts
      ? applyParts(group, slots, rules.parts, partCounts, findings)
      : [];
    const valid = group.entries.filter(({row}) => findings.isValid(row));
    if (!valid.length) {
      records.skipped++;
      continue;
    }
    const given = merge(valid, findings);
    const applied = {...rules.apply(given.fields, stored), id};
    const draft = rules.finish(applied, given, parts, stored);
    if (isEqual(draft, stored)) {
      records.unchanged++;
    } else {
      records[stored ? 'updated' : 'added']++;
      drafts.push(draft);
    }
  }
  return {drafts, records, parts: rules.parts ? partCounts : null};
};
