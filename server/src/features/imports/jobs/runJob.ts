// The entry point of the process that runs one import for a server.
import {openDatabase} from '../../../database/Database';
import {traceOf} from '../../../Failure';
import {Refusal} from '../../../http/Refusal';
import {importFile, type ImportRequest} from '../Importer';
import {advanceJob, failJob, finishJob} from './Jobs';

export interface JobOrder {
  id: string;
  databaseUrl: string;
  request: ImportRequest;
}

const run = async ({id, databaseUrl, request}: JobOrder): Promise<void> => {
  const db = openDatabase(databaseUrl);
  try {
    const result = await importFile(db, request, {
      // Progress is only shown, so a step that is lost does not stop the import.
      onProgress: progress => advanceJob(db, id, progress).catch(() => {}),
      // The job ends in the import's own transaction: "done" always means
      // written, and a job once seen as failed never writes.
      beforeCommit: async (tx, written) => {
        if (!(await finishJob(tx, id, written))) {
          tx.rollback();
        }
      },
    });
    await finishJob(db, id, result);
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    await failJob(db, id, error.reason);
  }
};

process.on('disconnect', () => process.exit(1));
process.on('message', (order: JobOrder) =>
  run(order).then(
    () => process.exit(0),
    error => process.send?.(traceOf(error), () => process.exit(1)),
  ),
);
