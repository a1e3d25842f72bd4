import {createReadStream} from 'node:fs';
import {stat, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {buffer} from 'node:stream/consumers';
import {Argument, Option, type Command} from 'commander';
import {FEED_KINDS, type FeedKind} from '../../../core/catalogue/Feed';
import {
  MEGABYTE,
  NEW_VERSION_CHOICES,
  type ImportOptions,
} from '../../../core/imports/Import';
import {DATUMS} from '../../../core/venues/Datum';
import {EXPORT_FORMATS, exportFile} from '../features/imports/Exporter';
import {tooLarge, type ImportFile} from '../features/imports/files/ImportFile';
import {importFile} from '../features/imports/Importer';
import {withDatabase} from './AdminCommand';
import {createProgressLine, printResult} from './ImportReport';

const MAX_FILE_BYTES = 100 * MEGABYTE;

export const openImportFile = async (location: string): Promise<ImportFile> => {
  const found = await stat(location).catch(() => null);
  if (!found || found.isDirectory()) {
    throw new Error(`There is no file at ${location}.`);
  }
  // A pipe has no size, so reading also stops one byte past the limit.
  const bytes =
    found.size <= MAX_FILE_BYTES &&
    (await buffer(createReadStream(location, {end: MAX_FILE_BYTES})));
  if (!bytes || bytes.length > MAX_FILE_BYTES) {
    throw tooLarge(MAX_FILE_BYTES);
  }
  return {name: path.basename(location), bytes, maxBytes: MAX_FILE_BYTES};
};

const runImport = async (
  kind: FeedKind,
  location: string,
  options: ImportOptions,
): Promise<void> => {
  const file = await openImportFile(location);
  const progress = createProgressLine();
  const result = await withDatabase(db =>
    importFile(
      db,
      {kind, file, options, authorId: null},
      {onProgress: progress.show},
    ),
  ).finally(progress.clear);
  printResult(kind, result, options);
  if (result.status === 'refused') {
    process.exitCode = 1;
  }
};

const runExport = async (kind: FeedKind, location: string): Promise<void> => {
  const format = EXPORT_FORMATS.find(ending =>
    location.toLowerCase().endsWith(`.${ending}`),
  );
  if (!format) {
    throw new Error("End the file's name in .csv, .tsv or .xlsx.");
  }
  const {bytes, count} = await withDatabase(db => exportFile(db, kind, format));
  await writeFile(location, bytes);
  console.log(`Exported ${kind} to ${location}: ${count}`);
};

export const addImportCommands = (program: Command): void => {
  const kind = new Argument('<kind>').choices(FEED_KINDS);
  // npm runs scripts in the project's root, wherever it was called from.
  const locate = (file: string): string =>
    path.resolve(process.env.INIT_CWD ?? '', file);
  program
    .command('import')
    .description('add and update games, venues or songs from a file')
    .addArgument(kind)
    .argument('<file>', 'a CSV, TSV or XLSX file', locate)
    .option(
      '--dry-run',
      'report what would change, and write nothing',
      // Typed without the `--` before it, npm keeps the flag for itself.
      process.env.npm_config_dry_run === 'true',
    )
    .option('--skip-invalid', 'bring in the valid rows despite invalid ones')
    .addOption(
      new Option(
        '--new-versions <choice>',
        "whether a game's new version is an upgrade or another cabinet",
      ).choices(NEW_VERSION_CHOICES),
    )
    .addOption(
      new Option(
        '--datum <datum>',
        'gcj02 for points from Chinese maps',
      ).choices(DATUMS),
    )
    .option('--encoding <name>', 'of a text file that is not UTF-8')
    .action(runImport);
  program
    .command('export')
    .description('write all games, venues or songs to a file')
    .addArgument(kind)
    .argument('<file>', 'ending in .csv, .tsv or .xlsx', locate)
    .action(runExport);
};
