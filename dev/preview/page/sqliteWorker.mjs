// Runs SQLite off the page's thread, as a phone's native driver does, on the origin's private file system.
import initializeSqlite from '/sqlite/sqlite3.mjs';

let database;

/** Resolves when no other page, such as this one before a reload, has the database open. */
function acquireDatabaseLock(databaseName) {
  return new Promise(resolve => {
    navigator.locks.request(databaseName, () => {
      resolve();
      return new Promise(() => {});
    });
  });
}

const commands = {
  async openDatabase(databaseName) {
    const [sqlite] = await Promise.all([initializeSqlite(), acquireDatabaseLock(databaseName)]);
    const fileSystem = await sqlite.installOpfsSAHPoolVfs({ name: databaseName });
    database = new fileSystem.OpfsSAHPoolDb('/inkhall.db');
    database.exec(
      'pragma locking_mode = exclusive; pragma page_size = 65536; pragma journal_mode = wal',
    );
    return database.selectValue('pragma user_version');
  },
  selectRows: ([sql, bind]) => database.selectObjects(sql, bind.length > 0 ? bind : undefined),
  executeStatements(statements) {
    database.transaction(() => {
      for (const [sql, bind] of statements) {
        database.exec({ sql, bind });
      }
    });
  },
};

globalThis.onmessage = async ({ data: { command, argument }, ports: [replyPort] }) => {
  try {
    replyPort.postMessage({ value: await commands[command](argument) });
  } catch (error) {
    replyPort.postMessage({ error });
  }
};
