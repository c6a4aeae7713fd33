import initSqlJs from 'sql.js';
import type { SqlConnection } from '../../src/services/types';
import { createSqlJsDriver, type SqlJsDriver } from './sqlJsDriver';

const INSERT_ROW = 'INSERT INTO notes VALUES (1)';
const COUNT_ROWS = 'SELECT count(*) AS rowCount FROM notes';

const onWrite = jest.fn();
let driver: SqlJsDriver;
let connection: SqlConnection;

beforeEach(async () => {
  const { Database } = await initSqlJs();
  driver = createSqlJsDriver(new Database().run('CREATE TABLE notes (id)'), onWrite.mockClear());
  connection = await driver.openConnection();
});

test('a call made during a transaction waits for its rollback', async () => {
  const failure = connection.runTransaction(async transaction => {
    await transaction.execute(INSERT_ROW);
    throw new RangeError();
  });
  const rows = connection.execute(COUNT_ROWS);
  await expect(failure).rejects.toThrow(RangeError);
  expect(await rows).toEqual([{ rowCount: 0 }]);
});

test('an export requested during a transaction holds all of it', async () => {
  connection.runTransaction(async transaction => {
    await transaction.execute(INSERT_ROW);
    await transaction.execute(INSERT_ROW);
  });
  const bytes = await driver.exportDatabase();
  const { Database } = await initSqlJs();
  expect(new Database(bytes).exec(COUNT_ROWS)[0].values).toEqual([[2]]);
});

test('foreign keys stay enforced after an export', async () => {
  await driver.exportDatabase();
  expect(await connection.execute('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

test('onWrite is called for writes and commits but not for reads', async () => {
  await connection.execute(COUNT_ROWS);
  await connection.execute(INSERT_ROW);
  await connection.runTransaction(transaction => transaction.execute(INSERT_ROW));
  expect(onWrite).toHaveBeenCalledTimes(2);
});
