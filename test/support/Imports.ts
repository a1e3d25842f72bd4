import {sql} from 'drizzle-orm';
import {MAX_UPLOAD_BYTES} from '../../core/imports/Import';
import {pause} from '../../core/time/Pause';
import {readRecords} from '../../server/src/features/catalogue/CatalogueReader';
import {importFile} from '../../server/src/features/imports/Importer';

export const GAMES_CSV = `name,color,difficulties
CHUNITHM,#F7A400,EXPERT|MASTER|WORLD'S END
Pump It Up,#303F9F,SINGLE|DOUBLE
GITADORA,#8D6E63,`;

/** Imports text or bytes, and boils the faults and assumptions down for `toEqual`. */
export const bringIn = async (db, kind, content, options = {}) => {
  const bytes = Buffer.from(content);
  const file = {name: kind, bytes, maxBytes: MAX_UPLOAD_BYTES};
  const {status, summary} = await importFile(db, {
    kind,
    file,
    options,
    authorId: null,
  });
  const stem = ({key}) => key.split('.').pop();
  return {
    ...summary,
    status,
    faults: summary.faults.map(
      ({line, column, cause}) => `${line} ${column} ${stem(cause)}`,
    ),
    assumed: Object.fromEntries(
      summary.assumptions.map(one => [
        stem(one),
        one.values.count ?? one.values.names,
      ]),
    ),
  };
};

export const emptyCatalogue = db =>
  db.execute(
    sql`delete from songs; delete from venues; delete from games; delete from deletions`,
  );

/** Stored records by name, without the fields named in `leftOut`. */
export const contentOf = async (db, kind, leftOut = []) => {
  const nameOf = record => record.name ?? `${record.title} ${record.artist}`;
  const records = (await readRecords(db, kind)).sort((one, other) =>
    nameOf(one) < nameOf(other) ? -1 : 1,
  );
  return JSON.parse(
    JSON.stringify(records, (field, value) =>
      leftOut.includes(field) ? undefined : value,
    ),
  );
};

export const importForm = (content, fields = {}) => {
  const form = new FormData();
  // As a phone names it.
  form.append('file', new Blob([content]), encodeURIComponent('一覧.csv'));
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  return form;
};

export const endOfJob = async (maintainer, {id}) => {
  for (;;) {
    const job = await maintainer.send('GET', `/imports/${id}`);
    if (job.status !== 'running') {
      return job;
    }
    await pause(50);
  }
};
