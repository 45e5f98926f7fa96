import { sha256 } from '../hash';

/** Each table's rows that hold the user's id or address, plain or hashed. Tables come from the catalog. */
export async function tracesOf(pool, { id, email }) {
  const signs = [id, email, sha256(id), sha256(email)].map((sign) => `%${sign}%`);
  const tables = await pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
  );

  const traces = [];
  for (const { tablename: table } of tables.rows) {
    const { rows } = await pool.query(
      `SELECT whole::text FROM ${table} AS whole WHERE whole::text LIKE ANY($1) ORDER BY 1`,
      [signs],
    );
    traces.push({ table, rows });
  }
  return traces;
}
