import type {Game} from '../../../../../core/games/Game';
import type {ImportOptions} from '../../../../../core/imports/Import';
import type {Row} from '../files/Columns';
import type {Findings} from '../Findings';
import type {CellReader} from './CellReaders';

export interface Identified {
  id?: string;
}

export type Stored<Draft> = Draft & {id: string; revision: number};

/** A file's rows, and the catalogue that they are held against. */
export interface PlanInput<Draft> {
  rows: Row[];
  stored: Stored<Draft>[];
  deletedIds: ReadonlySet<string>;
  games: Game[];
  options: ImportOptions;
  findings: Findings;
}

/** The fields that a row fills, or that several do, starting at `row`. */
export interface Given<Fields> {
  row: Row;
  fields: Partial<Fields>;
}

/** The rows of one game, venue or song. */
export interface Group<Draft, Fields> {
  /** Where it is stored, or is new but comes from an export. */
  id?: string;
  stored?: Stored<Draft>;
  entries: Given<Fields>[];
}

/** How rows become machines or charts. */
export interface PartRules<Draft, Part> {
  max: number;
  of(record: Draft): Part[];
  isIn(row: Row): boolean;
  readers: CellReader<Part>[];
  /** Matches a row to a stored part. */
  keyOf(part: Partial<Part>): string;
  /** Rows that share it are one part. */
  identityOf(part: Partial<Part>): string;
  /** A part with a new key may be a stored one of its family, changed. */
  familyOf(part: Partial<Part>): string;
  /**
   * Whether it is. Asked only when the file leaves out some of that family;
   * `unclear` when it leaves out more than it brings.
   */
  replaces(given: Given<Part>, owner: Draft, unclear: boolean): boolean;
  apply(fields: Partial<Part>, stored?: Part, owner?: Draft): Part;
  onAdded?(given: Given<Part>): void;
}

/** How rows become one kind of record. */
export interface RecordRules<Draft, Fields, Part = never> {
  readers: CellReader<Fields>[];
  /** The fields that match a row without an id, and how they are compared. */
  keyFields: (keyof Fields & keyof Draft)[];
  keyOf(record: Partial<Fields> | Draft): string;
  /** No two records may share a key. */
  unique?: boolean;
  apply(fields: Partial<Fields>, stored?: Draft): Draft;
  parts?: PartRules<Draft, Part>;
  /** Runs once per record: puts in its parts and counts what was assumed. */
  finish(
    draft: Draft,
    given: Given<Fields>,
    parts: Part[],
    stored?: Draft,
  ): Draft;
}
