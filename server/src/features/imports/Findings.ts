import truncate from 'lodash/truncate';
import type {ImportFault, ImportSummary} from '../../../../core/imports/Import';
import type words from '../../../../core/messages/en/imports';
import {message, type Message} from '../../../../core/messages/Message';
import type {Column, Row} from './files/Columns';

export type Assumption = keyof typeof words.assumed;

/** A file's text, safe to store in a job and to print on a terminal. */
export const excerpt = (text: string, length = 80): string =>
  truncate(text.slice(0, 2 * length), {length}).replace(
    /[\p{Control}\p{Surrogate}]/gu,
    ' ',
  );

/** Collects what an import has to say about a file. */
export class Findings {
  private readonly faults: ImportFault[] = [];
  private readonly faultyRows = new Set<Row>();
  private readonly named: Message[] = [];
  private readonly assumed = new Map<
    Assumption,
    {count: number; line: number}
  >();

  fault(row: Row, column: Column | null, cause: Message): void {
    this.faultyRows.add(row);
    this.faults.push({
      line: row.line,
      column,
      record: excerpt(row.title ?? row.name),
      value: column ? excerpt(row[column]) : '',
      cause,
    });
  }

  isValid(row: Row): boolean {
    return !this.faultyRows.has(row);
  }

  assume(assumption: Assumption, {line}: Row): void {
    const soFar = this.assumed.get(assumption) ?? {count: 0, line};
    this.assumed.set(assumption, {
      count: soFar.count + 1,
      line: Math.min(soFar.line, line),
    });
  }

  name(
    what: 'unknownColumns' | 'otherSheets' | 'bareGames',
    all: string[],
  ): void {
    const names = excerpt(all.filter(Boolean).join(', '), 500);
    if (names) {
      this.named.push(message(`imports.assumed.${what}`, {names}));
    }
  }

  summary(): Omit<ImportSummary, 'records' | 'parts'> {
    return {
      faults: this.faults.toSorted((one, other) => one.line - other.line),
      faultCount: this.faults.length,
      needsVersionChoice: this.faults.some(
        ({cause}) => cause.key === 'imports.faults.newVersion',
      ),
      assumptions: [
        ...this.named,
        ...[...this.assumed].map(([assumption, values]) =>
          message(`imports.assumed.${assumption}`, values),
        ),
      ],
    };
  }
}
