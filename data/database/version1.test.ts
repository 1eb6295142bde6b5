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

function readFixture(fileName: string) {
  return readFileSync(
    path.join(__dirname, '../../test/fixtures/version1', fileName),
  );
}

async function readExpectedContent() {
  const { 'holdall.json': json, ...files } = await readZipEntries(
    readFixture('backup.zip'),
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

async function openVersion1Inventory(extraSql = '') {
  const sqlJs = await initSqlJs();
  const connection = new sqlJs.Database().run(
    String(readFixture('phone.sql')) + extraSql,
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

  await restoreZip(inventory, readFixture('backup.zip'));

  expect(await readContent(inventory)).toMatchObject(
    await readExpectedContent(),
  );
});

test('opens a version 1 phone database with every record', async () => {
  const inventory = await openVersion1Inventory();

  expect((await readContent(inventory)).records).toMatchObject(
    (await readExpectedContent()).records,
  );
  expect(
    inventory.catalog.getAllThings('name').map(thing => thing.name),
  ).toEqual(['Café chairs', 'Drill', 'Garage']);
});

test('migrates a version 1 phone database to the schema of a new one', async () => {
  const [migrated, created] = await Promise.all([
    openVersion1Inventory(),
    createTestInventory(),
  ]);

  expect(await selectSchema(migrated.database)).toEqual(
    await selectSchema(created.database),
  );
});

test('keeps a version 1 conflict, and does not send it again', async () => {
  const { database } = await openVersion1Inventory(
    `INSERT INTO conflicts VALUES ('c', 'things', 't', 't', '', '{"name":"Saw"}', 0);`,
  );

  expect(await selectRecords(database, 'conflicts')).toMatchObject([
    { record: { name: 'Saw' }, isDismissed: false, isPending: false },
  ]);
});
