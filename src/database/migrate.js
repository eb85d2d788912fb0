import {createSchema} from './migrations/001_createSchema';
import {runTransaction} from './runTransaction';

/** Entry N holds the statements that lead to schema version N + 1. Released entries never change. */
const MIGRATIONS = [createSchema];

/** Applies each pending migration in its own transaction. Rejects for a newer schema version. */
export async function migrateDatabase(connection) {
  const {rows} = await connection.execute('PRAGMA user_version', []);
  const version = Number(rows[0].user_version);
  if (version > MIGRATIONS.length) {
    throw new Error(
      `Schema version ${version} is newer than the supported ${MIGRATIONS.length}`,
    );
  }
  for (let index = version; index < MIGRATIONS.length; index += 1) {
    await runTransaction(connection, async () => {
      for (const statement of MIGRATIONS[index]) {
        await connection.execute(statement, []);
      }
      await connection.execute(`PRAGMA user_version = ${index + 1}`, []);
    });
  }
}
