import {Client} from 'pg';
import {pause} from '../../core/time/Pause';

const OTHERS = `from pg_stat_activity where datname = current_database()
  and backend_type = 'client backend' and pid <> pg_backend_pid()`;

/** A connection of the test's own, to hold up or cut those of its database. */
export const meddleWith = async url => {
  const client = new Client(url);
  await client.connect();
  const until = async (which, isEnough) => {
    for (;;) {
      await client.query('select pg_stat_clear_snapshot()');
      const {rowCount} = await client.query(`select ${OTHERS} and ${which}`);
      if (isEnough(rowCount)) {
        return;
      }
      await pause(10);
    }
  };
  return {
    /** Whoever writes to the table waits there until `release`. */
    hold: table => client.query(`begin; lock ${table} in exclusive mode`),
    /** On an empty database, a migration's first step waits until `release`. */
    holdMigrations: () => client.query('begin; create schema drizzle'),
    untilSomeoneWaits: (count = 1) =>
      until("wait_event_type = 'Lock'", waiting => waiting >= count),
    release: () => client.query('rollback'),
    cutConnections: async () => {
      await client.query('select pg_stat_clear_snapshot()');
      const {rows} = await client.query(
        `select pid, pg_terminate_backend(pid) ${OTHERS}`,
      );
      await until(`pid = any('{${rows.map(row => row.pid)}}')`, left => !left);
    },
    end: () => client.end(),
  };
};
