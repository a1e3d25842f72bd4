import {Client} from 'pg';
import {pause} from '../../core/time/Pause';

const OTHERS = `from pg_stat_activity where datname = current_database()
  and backend_type = 'client backend' and pid <> pg_backend_pid()`;

/** A connection of the test's own, to hold up or cut those of its database. */
export const meddleWith = async url => {
  const client = new Client(url);
  await client.connect();
  const ask = async statement => {
    await client.query('select pg_stat_clear_snapshot()');
    return client.query(statement);
  };
  return {
    /** Whoever writes to the table waits there until `release`. */
    hold: table => client.query(`begin; lock ${table} in exclusive mode`),
    untilSomeoneWaits: async () => {
      while (
        !(await ask(`select ${OTHERS} and wait_event_type = 'Lock'`)).rowCount
      ) {
        await pause(10);
      }
    },
    release: () => client.query('rollback'),
    cutConnections: () => ask(`select pg_terminate_backend(pid) ${OTHERS}`),
    end: () => client.end(),
  };
};
