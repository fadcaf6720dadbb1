import {
  closeSync,
  openSync,
  readFileSync,
  statSync,
  truncateSync,
  writeSync,
} from 'node:fs';
import {join} from 'node:path';
import Database from 'better-sqlite3';

export const USER_DB = 'fanous-user';

export function withDatabase(phone, dbName: string, runQueries) {
  const database = new Database(phone.disk.getDatabasePath(dbName));
  try {
    return runQueries(database);
  } finally {
    database.close();
  }
}

/** Every record and row exactly as stored, read without the app's code. */
export function dumpStore(phone) {
  const tables = withDatabase(phone, USER_DB, database =>
    database
      .prepare("select name from sqlite_master where type = 'table'")
      .pluck()
      .all()
      .map(table => [table, database.prepare(`select * from ${table}`).all()]),
  );
  return {
    records: Object.fromEntries(phone.disk.records),
    tables: Object.fromEntries(tables),
  };
}

/** Zeroes the root page of a table of the user database. */
export function corruptTable(phone, table: string) {
  const {rootPage, pageSize} = withDatabase(phone, USER_DB, database => ({
    rootPage: database
      .prepare('select rootpage from sqlite_master where name = ?')
      .pluck()
      .get(table),
    pageSize: database.pragma('page_size', {simple: true}),
  }));
  const file = openSync(phone.disk.getDatabasePath(USER_DB), 'r+');
  writeSync(
    file,
    Buffer.alloc(pageSize),
    0,
    pageSize,
    (rootPage - 1) * pageSize,
  );
  closeSync(file);
}

export function truncateDatabase(phone, dbName: string, keptShare: number) {
  const path = phone.disk.getDatabasePath(dbName);
  truncateSync(path, Math.floor(statSync(path).size * keptShare));
}

/** Puts the store of `fixtures/<name>` on the disk of `phone`. */
export function installFixture(phone, name: string) {
  const readFixtureFile = (fileName: string) =>
    readFileSync(join(__dirname, 'fixtures', name, fileName), 'utf8');
  const records = JSON.parse(readFixtureFile('keyValue.json'));
  for (const [key, record] of Object.entries(records)) {
    phone.disk.records.set(key, JSON.stringify(record));
  }
  withDatabase(phone, USER_DB, database =>
    database.exec(readFixtureFile('fanous-user.sql')),
  );
}

/**
 * Runs `operation` on a new phone for each write that it makes, killing the app
 * just before that write. Returns the killed phones, then the one that finished.
 */
export async function killAtEveryWrite(setUp, operation) {
  const phones = [];
  for (let writeCount = 0, wasKilled = true; wasKilled; writeCount++) {
    const context = await setUp();
    const {phone} = context;
    phone.disk.writesUntilKill = writeCount;
    await Promise.allSettled([operation(context)]);
    await phone.waitForQueuedWrites();
    wasKilled = phone.disk.writesUntilKill < 0;
    await phone.kill();
    phone.disk.writesUntilKill = Infinity;
    phones.push(phone);
  }
  return phones;
}
