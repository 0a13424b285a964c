/** The names of the tables that hold `text` in any column of any row. */
export async function listTablesContaining(server, text) {
  const { pool } = server.services;
  const { rows } = await pool.query(
    `select quote_ident(tablename) as name from pg_tables where schemaname = 'public' order by 1`,
  );
  const tableNames = [];
  for (const { name } of rows) {
    const query = `select from ${name} scanned where strpos(to_json(scanned)::text, $1) > 0`;
    if ((await pool.query(query, [text])).rowCount > 0) tableNames.push(name);
  }
  return tableNames;
}
