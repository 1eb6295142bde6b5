import { NativeModules } from 'react-native';
import BetterSqlite from 'better-sqlite3';

import type { Database, SqlValue } from '@data/database/Database';
import { StorageFullError } from '@data/errors';

import { openDatabase } from './database';

jest.mock('react-native-fs', () => require('@test/native/reactNativeFs'));

type Callback = (result?: unknown) => void;

let engine: BetterSqlite.Database;
let database: Database;

/** Mirrors the patched native batch, which stops at its first failed statement. */
function executeNativeBatch(
  { executes }: { executes: { sql: string; params: SqlValue[] }[] },
  onSuccess: Callback,
): void {
  const results: unknown[] = [];
  for (const { sql, params } of executes) {
    try {
      const statement = engine.prepare(sql);
      const result = statement.reader
        ? { rows: statement.all(params) }
        : statement.run(params);
      results.push({ type: 'success', result });
    } catch (error) {
      results.push({
        type: 'error',
        result: { message: (error as Error).message },
      });
      break;
    }
  }
  setImmediate(() => onSuccess(results));
}

const nativeModule = {
  open: jest.fn((_options: unknown, onSuccess: Callback, _onError: Callback) =>
    setImmediate(onSuccess),
  ),
  close: (_options: unknown, onSuccess: Callback) => onSuccess(),
  backgroundExecuteSqlBatch: executeNativeBatch,
};

function insertName(name: string | null) {
  return { sql: 'INSERT INTO things VALUES (?)', params: [name] };
}

beforeEach(async () => {
  NativeModules.SQLite = nativeModule;
  engine = new BetterSqlite(':memory:');
  database = await openDatabase();
  await database.executeBatch([
    { sql: 'CREATE TABLE things (name TEXT NOT NULL)' },
  ]);
});

afterEach(() => database.close());

test('opens the file in the location that iOS backs up', () => {
  expect(nativeModule.open.mock.lastCall?.[0]).toMatchObject({
    name: 'holdall.db',
    dblocation: 'libs',
  });
});

test('query returns the rows that a batch wrote', async () => {
  await database.executeBatch([insertName('Drill'), insertName('Saw')]);

  expect(
    await database.query('SELECT name FROM things WHERE name = ?', ['Saw']),
  ).toEqual([{ name: 'Saw' }]);
});

test('a failed statement rolls back its whole batch', async () => {
  await expect(
    database.executeBatch([
      insertName('Drill'),
      insertName(null),
      insertName('Saw'),
    ]),
  ).rejects.toThrow('NOT NULL');

  expect(await database.query('SELECT name FROM things')).toEqual([]);
});

test('a failed query rejects with an Error', async () => {
  await expect(database.query('SELECT * FROM missing')).rejects.toThrow(
    'no such table',
  );
});

test('a full database rejects with StorageFullError', async () => {
  engine.pragma('max_page_count = 2');

  await expect(
    database.executeBatch([insertName('x'.repeat(100_000))]),
  ).rejects.toBeInstanceOf(StorageFullError);
});

test('rejects when the file cannot be opened, and opens on a retry', async () => {
  await database.close();
  nativeModule.open.mockImplementationOnce((_options, _onSuccess, onError) =>
    setImmediate(onError),
  );

  await expect(openDatabase()).rejects.toThrow('Could not open database');
  database = await openDatabase();

  expect(await database.query('SELECT name FROM things')).toEqual([]);
});
