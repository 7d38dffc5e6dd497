import { startTestServer } from '../support/testServer';
import { setUpCast } from './cast';
import { openDatabase } from './database';

/** The real server on a database of its own, for any number of histories in turn. */
export async function startWorld(totals = {}) {
  const server = await startTestServer();
  const database = await openDatabase(server.databaseUrl);
  const { rows } = await database.query('select current_database() as name');
  // PostgreSQL itself is never killed here, so waiting for its disk would only cost time.
  await server.restart(() =>
    database.query(`alter database ${rows[0].name} set synchronous_commit = off`),
  );
  const people = await setUpCast(server.signIn);
  const companyIds = [...new Set(people.map(({ companyId }) => companyId))];
  return {
    people,
    companyIds,
    startOver: await database.backUp(companyIds),
    server,
    database,
    count: (name, amount = 1) => (totals[name] = (totals[name] ?? 0) + amount),
    stop: () => database.close().then(server.stop),
  };
}
