import {createDatabase} from '../../src/database/createDatabase';
import {startSimulation} from '../support/startSimulation';

async function openScratchDatabase() {
  const phone = await startSimulation().addPhone({step: 'welcome'});
  const database = createDatabase({...phone.services, clock: phone.clock});
  await database.create();
  await database.execute('CREATE TABLE scratch (value TEXT)');
  const listValues = async () =>
    (await database.execute('SELECT value FROM scratch')).rows.map(
      row => row.value,
    );
  return {database, listValues};
}

async function insertAndFail(transaction) {
  await transaction.execute('INSERT INTO scratch VALUES (?)', ['rolled back']);
  throw new Error('The task failed');
}

test('a failed transaction stores nothing', async () => {
  const {database, listValues} = await openScratchDatabase();

  await expect(database.transaction(insertAndFail)).rejects.toThrow(
    'The task failed',
  );

  expect(await listValues()).toEqual([]);
});

test('a write issued during a failing transaction is not rolled back with it', async () => {
  const {database, listValues} = await openScratchDatabase();

  await Promise.allSettled([
    database.transaction(insertAndFail),
    database.execute('INSERT INTO scratch VALUES (?)', ['kept']),
  ]);

  expect(await listValues()).toEqual(['kept']);
});

test('a write after the erase is refused', async () => {
  const {database} = await openScratchDatabase();

  await database.erase();

  await expect(
    database.execute("INSERT INTO scratch VALUES ('late')"),
  ).rejects.toThrow('not open');
});
