// The server's tables, read and restored with plain SQL and none of the server's own code.
import { Client } from 'pg';

const tables = {
  company: 'companies',
  user: 'users',
  invite: 'invites',
  customerLink: 'customer_links',
  resource: 'resources',
  order: 'orders',
  block: 'blocks',
  assignment: 'assignments',
  workLog: 'work_logs',
  qualityPlot: 'quality_plots',
  assessment: 'assessments',
  note: 'notes',
  photo: 'photos',
  event: 'events',
};
const backedUp = [...Object.values(tables), 'feed', 'commits', 'receipts'];

const selectAll = (named) =>
  named
    .map(
      ([name, table]) =>
        `select '${name}' as name, to_json(t) as row from ${table} t where space_id = any($1)`,
    )
    .join(' union all ');

const camelNames = new Map();
function camelCase(column) {
  if (!camelNames.has(column))
    camelNames.set(
      column,
      column.replace(/_(.)/g, (_, letter) => letter.toUpperCase()),
    );
  return camelNames.get(column);
}

export async function openDatabase(url) {
  const client = new Client(url);
  await client.connect();
  return {
    query: (text) => client.query(text),
    close: () => client.end(),

    /** Every record in these spaces, each with its `entity` and `spaceId`. */
    async rowsOf(spaceIds) {
      const text = selectAll(Object.entries(tables));
      const { rows } = await client.query({ name: 'records', text, values: [spaceIds] });
      return rows.map(({ name, row }) => {
        const record = { entity: name };
        for (const column in row) record[camelCase(column)] = row[column];
        return record;
      });
    },

    /** Returns the way to put these spaces back as they are now, which gives their versions. */
    async backUp(spaceIds) {
      const run = (text) => client.query(text, [spaceIds]);
      const { rows } = await run(selectAll(backedUp.map((table) => [table, table])));
      const counters = await run('select * from spaces where id = any($1)');
      return async () => {
        for (const table of [...backedUp].reverse())
          await run(`delete from ${table} where space_id = any($1)`);
        for (const table of backedUp) {
          await client.query(
            `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`,
            [JSON.stringify(rows.filter(({ name }) => name === table).map(({ row }) => row))],
          );
        }
        for (const space of counters.rows) {
          await client.query(
            'update spaces set version = $2, tag = $3, last_order_number = $4 where id = $1',
            [space.id, space.version, space.tag, space.last_order_number],
          );
        }
        return Object.fromEntries(counters.rows.map(({ id, version }) => [id, Number(version)]));
      };
    },
  };
}
