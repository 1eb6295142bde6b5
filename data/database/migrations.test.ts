import {
  addThing,
  createTestDatabase,
  createTestInventory,
} from '@test/support/testInventory';

import { migrateDatabase } from './migrations';

test('opening a database again keeps its records', async () => {
  const first = await createTestInventory();
  await addThing(first, 'Drill');

  const second = await createTestInventory({ database: first.database });

  expect(second.catalog.getAllThings('name')).toMatchObject([
    { name: 'Drill' },
  ]);
});

test('a database from a newer version is refused', async () => {
  const database = await createTestDatabase();
  await database.executeBatch([{ sql: 'PRAGMA user_version = 999' }]);

  await expect(migrateDatabase(database)).rejects.toThrow('newer version');
});

test('a failed migration leaves the database unchanged', async () => {
  const database = await createTestDatabase();
  await database.executeBatch([{ sql: 'CREATE TABLE tagLinks (id TEXT)' }]);

  await expect(migrateDatabase(database)).rejects.toThrow('already exists');
  expect(await database.query('SELECT name FROM sqlite_master')).toEqual([
    { name: 'tagLinks' },
  ]);
});
