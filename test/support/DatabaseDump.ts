/** Every row of every table, as one text. */
export const dumpDatabase = async ({$client: pool}) => {
  const {rows} = await pool.query(
    "select schema_to_xml('public', false, false, '') as dump",
  );
  return rows[0].dump;
};

export const countRows = async ({$client: pool}, table) =>
  (await pool.query(`select from ${table}`)).rowCount;
