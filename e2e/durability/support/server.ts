import { Agent, request } from 'node:http';
import { text } from 'node:stream/consumers';

import { escapeLiteral, Pool } from 'pg';

const pool = new Pool({ connectionString: process.env.TEST_DATABASE_URL, max: 2 });
const agent = new Agent({ keepAlive: true });

afterAll(async () => {
  agent.destroy();
  await pool.end();
});

/** As much of `fetch` as the app uses. Thousands of histories feel the cost of the real one. */
export async function lightFetch(url, { method, headers, body }) {
  const response = await new Promise((resolve, reject) => {
    request(url, { method, headers, agent }, resolve).on('error', reject).end(body);
  });
  const reply = await text(response);
  const status = response.statusCode;
  return { status, ok: status < 300, json: async () => JSON.parse(reply) };
}

const BACKED_UP = ['records', 'sync_marks', 'tokens'];

/** Backs up one user's rows. Resolves to a function that restores them. */
export async function backUp(userId) {
  const rowsOf = (table) => `${table} WHERE user_id = ${escapeLiteral(userId)}`;
  const copies = BACKED_UP.map(
    (table) =>
      `(SELECT coalesce(json_agg(${table}), '[]')::text FROM ${rowsOf(table)}) AS ${table}`,
  );
  const [backup] = (await pool.query(`SELECT ${copies}`)).rows;

  const restores = BACKED_UP.map(
    (table) => `DELETE FROM ${rowsOf(table)};
      INSERT INTO ${table}
      SELECT * FROM json_populate_recordset(NULL::${table}, ${escapeLiteral(backup[table])});`,
  );
  return () => pool.query(restores.join(''));
}

/** A restore from before the account was made. */
export async function loseAccount(userId) {
  await revokeTokens(userId);
  await pool.query('DELETE FROM users WHERE id = $1', [userId]);
}

export const revokeTokens = (userId) =>
  pool.query('DELETE FROM tokens WHERE user_id = $1', [userId]);

export async function accountExists(userId) {
  return (await pool.query('SELECT FROM users WHERE id = $1', [userId])).rowCount === 1;
}

export async function recordsOnServer(userId) {
  const { rows } = await pool.query(
    'SELECT kind, id, day, version, edit_id AS "editId", body FROM records WHERE user_id = $1',
    [userId],
  );
  return rows;
}
