import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

const READ_STATEMENT = /^\s*(SELECT|PRAGMA [^=]*$)/i;
const ROW_WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE)/i;
const BEGIN_STATEMENT = /^\s*BEGIN/i;
const END_STATEMENT = /^\s*(COMMIT|ROLLBACK)/i;

function runStatement(database, sql, params) {
  const statement = database.prepare(sql, params);
  try {
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** `export` reopens the connection, which resets `foreign_keys`. */
function exportDatabase(database) {
  const [{foreign_keys: foreignKeys}] = runStatement(
    database,
    'PRAGMA foreign_keys',
  );
  const bytes = database.export();
  database.run(`PRAGMA foreign_keys = ${foreignKeys}`);
  return bytes;
}

/**
 * Returns a `databaseDriver` on sql.js that writes the database to `file` at each commit.
 * sql.js cannot encrypt: the file is plaintext, and only the refusal of a wrong key is simulated.
 */
export function createSqlJsDriver(file) {
  let isWriteFailing = false;

  function createConnection(database, key) {
    let isInTransaction = false;

    return {
      async execute(sql, params) {
        if (isWriteFailing && ROW_WRITE_STATEMENT.test(sql)) {
          throw new Error('database or disk is full');
        }
        const rows = runStatement(database, sql, params);
        if (BEGIN_STATEMENT.test(sql) || END_STATEMENT.test(sql)) {
          isInTransaction = BEGIN_STATEMENT.test(sql);
        }
        if (!isInTransaction && !READ_STATEMENT.test(sql)) {
          await file.write({key, bytes: exportDatabase(database)});
        }
        return {rows};
      },
      close: async () => database.close(),
    };
  }

  return {
    exists: async () => Boolean(await file.read()),
    async open({key, mustExist}) {
      const content = await file.read();
      if (mustExist && !content) {
        throw new Error('unable to open database file');
      }
      if (content && content.key !== key) {
        throw new Error('file is not a database');
      }
      const {Database} = await initSqlJs({locateFile: () => sqlWasmUrl});
      return createConnection(new Database(content?.bytes), key);
    },
    remove: file.remove,
    controls: {
      setWriteFailing(nextIsWriteFailing) {
        isWriteFailing = nextIsWriteFailing;
      },
    },
  };
}
