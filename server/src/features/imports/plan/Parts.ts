import groupBy from 'lodash/groupBy';
import {message} from '../../../../../core/messages/Message';
import type {Column, Row} from '../files/Columns';
import type {Findings} from '../Findings';
import {readCells} from './CellReaders';
import type {Given, Group, Identified, PartRules} from './Rules';

/** The rows of one machine or chart, and the stored one that they mean. */
export interface Slot<Part> {
  id?: string;
  entries: Given<Part>[];
  stored?: Part;
}

const gather = <Draft, Part>(
  rows: Row[],
  rules: PartRules<Draft, Part>,
  idColumn: Column | undefined,
  findings: Findings,
): Slot<Part>[] => {
  const idOf = (row: Row): string | undefined =>
    (idColumn && row[idColumn]) || undefined;
  const slots: Slot<Part>[] = [];
  const byId = new Map<string | undefined, Slot<Part>>();
  const byIdentity = new Map<string, Slot<Part>>();
  for (const row of [...rows.filter(idOf), ...rows.filter(one => !idOf(one))]) {
    const id = idOf(row);
    const fields = readCells(rules.readers, row, findings);
    const identity = rules.identityOf(fields);
    let slot = id ? byId.get(id) : byIdentity.get(identity);
    if (!slot) {
      slot = {id, entries: []};
      slots.push(slot);
      byId.set(id, slot);
      byIdentity.set(identity, slot);
    } else if (rules.keyOf(slot.entries[0].fields) !== rules.keyOf(fields)) {
      const {line} = slot.entries[0].row;
      const cause = message('imports.faults.idTwice', {line});
      findings.fault(row, idColumn ?? null, cause);
    }
    slot.entries.push({row, fields});
  }
  return slots;
};

/** Matches a record's rows to its parts: by id, by key, and then by family. */
export const matchParts = <Draft, Part extends Identified>(
  {id, stored: owner, entries}: Group<Draft, unknown>,
  rules: PartRules<Draft, Part>,
  idColumn: Column | undefined,
  findings: Findings,
): Slot<Part>[] => {
  const rows = entries.map(({row}) => row).filter(rules.isIn);
  const slots = gather(rows, rules, id ? idColumn : undefined, findings);
  if (!owner) {
    return slots;
  }

  let spare = rules.of(owner);
  const claim = (slot: Slot<Part>, part: Part | undefined): void => {
    slot.stored = part;
    spare = spare.filter(other => other !== part);
  };
  const validEntry = (slot: Slot<Part>): Given<Part> | undefined =>
    slot.entries.find(({row}) => findings.isValid(row));
  /** The unmatched slots that share a key, each with the spare parts of it. */
  const unmatchedBy = (
    keyOf: (part: Partial<Part>) => string,
  ): [Slot<Part>[], Part[]][] =>
    Object.entries(
      groupBy(spare.length ? slots.filter(slot => !slot.stored) : [], slot =>
        keyOf(slot.entries[0].fields),
      ),
    ).map(([key, same]) => [same, spare.filter(part => keyOf(part) === key)]);

  for (const slot of slots.filter(one => one.id)) {
    claim(
      slot,
      spare.find(part => part.id === slot.id),
    );
  }
  for (const [repeats, parts] of unmatchedBy(rules.keyOf)) {
    // An invalid row keeps its place, so that the next does not slide onto it.
    let places = parts.length - repeats.filter(validEntry).length;
    repeats
      .filter(slot => validEntry(slot) || places-- > 0)
      .forEach((slot, index) => claim(slot, parts[index]));
  }
  for (const [fresh, parts] of unmatchedBy(rules.familyOf)) {
    const unclear = parts.length > fresh.length;
    for (const slot of fresh) {
      const given = validEntry(slot);
      if (given && parts.length && rules.replaces(given, owner, unclear)) {
        claim(slot, parts.shift());
      }
    }
  }
  return slots;
};
