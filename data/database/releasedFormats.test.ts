import { readFileSync } from 'node:fs';
import path from 'node:path';
import sortBy from 'lodash/sortBy';
import initSqlJs from 'sql.js';

import { COLLECTIONS } from '@data/records/collections';
import { readContent, readZipEntries, restoreZip } from '@test/support/backups';
import {
  createTestDatabase,
  createTestInventory,
} from '@test/support/testInventory';

import type { Database } from './Database';
import { selectRecords } from './selectRecords';

function readFixture(version: number, fileName: string) {
  return readFileSync(
    path.join(__dirname, `../../test/fixtures/version${version}`, fileName),
  );
}

async function readExpectedContent() {
  const { 'holdall.json': json, ...files } = await readZipEntries(
    readFixture(1, 'backup.zip'),
  );
  const manifest = JSON.parse(String(json));
  return {
    records: COLLECTIONS.map(collection => sortBy(manifest[collection], 'id')),
    files: Object.fromEntries(
      Object.entries(files).map(([name, content]) => [
        name,
        content.toString('base64'),
      ]),
    ),
  };
}

async function openReleasedInventory(version: number, extraSql = '') {
  const sqlJs = await initSqlJs();
  const connection = new sqlJs.Database().run(
    String(readFixture(version, 'phone.sql')) + extraSql,
  );
  return createTestInventory({
    database: await createTestDatabase(connection.export()),
  });
}

function selectSchema(database: Database) {
  return database.query('SELECT sql FROM sqlite_master ORDER BY name');
}

test('restores a version 1 backup with every record and file', async () => {
  const inventory = await createTestInventory();

  await restoreZip(inventory, readFixture(1, 'backup.zip'));

  expect(await readContent(inventory)).toMatchObject(
    await readExpectedContent(),
  );
});

test('opens a version 1 phone database with every record', async () => {
  const inventory = await openReleasedInventory(1);

  expect((await readContent(inventory)).records).toMatchObject(
    (await readExpectedContent()).records,
  );
  expect(
    inventory.catalog.getAllThings('name').map(thing => thing.name),
  ).toEqual(['Café chairs', 'Drill', 'Garage']);
});

test('opens a version 2 phone database with the history of its pending edit', async () => {
  const { database } = await openReleasedInventory(2);

  expect(await selectRecords(database, 'things')).toContainEqual(
    expect.objectContaining({
      name: 'Power drill',
      isPending: true,
      priorWrites: 'a559679f',
    }),
  );
});

test.each([1, 2])(
  'gives a version %i phone database the schema of a new one',
  async version => {
    const [migrated, created] = await Promise.all([
      openReleasedInventory(version),
      createTestInventory(),
    ]);

    expect(await selectSchema(migrated.database)).toEqual(
      await selectSchema(created.database),
    );
  },
);

test('keeps a version 1 conflict, and does not send it again', async () => {
  const { database } = await openReleasedInventory(
    1,
    `INSERT INTO conflicts VALUES ('c', 'things', 't', 't', '', '{"name":"Saw"}', 0);`,
  );

  expect(await selectRecords(database, 'conflicts')).toMatchObject([
    { record: { name: 'Saw' }, isDismissed: false, isPending: false },
  ]);
});
