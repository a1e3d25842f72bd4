import capitalize from 'lodash/capitalize';
import type {FeedKind} from '../../../core/catalogue/Feed';
import type {
  ImportCounts,
  ImportFault,
  ImportOptions,
  ImportProgress,
} from '../../../core/imports/Import';
import {STORES} from '../features/catalogue/Stores';
import type {ImportResult} from '../features/imports/Importer';
import {say} from './AdminCommand';

interface ProgressLine {
  show(progress: ImportProgress): void;
  clear(): void;
}

/** One changing line on a terminal; in a log, a line for each tenth. */
export const createProgressLine = (): ProgressLine => {
  const {stderr} = process;
  let tenth = -1;
  const clear = (): void => {
    if (stderr.isTTY) {
      stderr.cursorTo(0);
      stderr.clearLine(0);
    }
  };
  const show = ({stage, percent}: ImportProgress): void => {
    if (stderr.isTTY || Math.floor(percent / 10) > tenth) {
      tenth = Math.floor(percent / 10);
      clear();
      stderr.write(
        `${capitalize(stage)} ${percent}%${stderr.isTTY ? '' : '\n'}`,
      );
    }
  };
  return {show, clear};
};

const faultLine = ({line, column, record, value, cause}: ImportFault): string =>
  [
    `Line ${line}`,
    record && ` (${record})`,
    column && `, column ${column}`,
    value && `, "${value}"`,
    `: ${say(cause)}`,
  ].join('');

const countsLine = (name: string, counts: ImportCounts): string =>
  `${capitalize(name)}: ${Object.entries(counts)
    .map(([outcome, count]) => `${count} ${outcome}`)
    .join(', ')}`;

export const printResult = (
  kind: FeedKind,
  {status, summary}: ImportResult,
  {dryRun}: ImportOptions,
): void => {
  summary.faults.forEach(fault => console.error(faultLine(fault)));
  if (dryRun || status === 'refused') {
    console.log('Nothing was written. The valid rows would give:');
  }
  console.log(countsLine(kind, summary.records));
  if (summary.parts) {
    console.log(countsLine(STORES[kind].parts?.field ?? '', summary.parts));
  }
  summary.assumptions.forEach(assumed => console.log(`- ${say(assumed)}`));
  if (summary.needsVersionChoice) {
    console.error('For new versions, give --new-versions replace or add.');
  }
  if (status === 'refused') {
    console.error(
      `Faults: ${summary.faultCount}. Fix them, or leave those rows out with --skip-invalid.`,
    );
  }
};
