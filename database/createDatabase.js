import { createTaskQueue } from "../utils/createTaskQueue";

const WRITTEN_TABLE_PATTERN = /\b(?:INTO|UPDATE(?:\s+OR\s+\w+)?|DELETE\s+FROM)\s+(\w+)/i;

function createTransaction(connection, changedTableNames) {
  const transaction = {
    getAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    getFirst: (sql, parameters = []) => connection.getFirstAsync(sql, parameters),
    async run(sql, parameters = []) {
      const result = await connection.runAsync(sql, parameters);
      if (result.changes > 0) {
        changedTableNames.add(sql.match(WRITTEN_TABLE_PATTERN)[1]);
      }
      return result;
    },
    // A nested call joins the open transaction, so query functions accept either object.
    runTransaction: (runStatements) => runStatements(transaction),
  };
  return transaction;
}

/**
 * Wrap a SQLite connection so that callers take turns and listeners learn which tables changed.
 *
 * A connection has one transaction, which would also capture the statements of concurrent callers,
 * so every call waits in one queue. Inside runTransaction, use only the callback's `transaction`
 * argument: a call on the database would wait for the transaction that awaits it.
 */
export function createDatabase(connection) {
  const subscriptions = new Set();
  const { enqueueTask } = createTaskQueue();
  let isClosed = false;

  function enqueueCall(runCall) {
    return isClosed ? Promise.reject(new Error("database is closed")) : enqueueTask(runCall);
  }

  function notifyListeners(changedTableNames) {
    for (const { tableNames, listener } of [...subscriptions]) {
      if (tableNames.some((tableName) => changedTableNames.has(tableName))) {
        listener();
      }
    }
  }

  function runTransaction(runStatements) {
    return enqueueCall(async () => {
      const changedTableNames = new Set();
      let result;
      await connection.execAsync("BEGIN IMMEDIATE");
      try {
        result = await runStatements(createTransaction(connection, changedTableNames));
        await connection.execAsync("COMMIT");
      } catch (error) {
        // After SQLITE_FULL, SQLite has already rolled back and ROLLBACK itself fails.
        await Promise.allSettled([connection.execAsync("ROLLBACK")]);
        throw error;
      }
      notifyListeners(changedTableNames);
      return result;
    });
  }

  return {
    getAll: (sql, parameters = []) => enqueueCall(() => connection.getAllAsync(sql, parameters)),
    getFirst: (sql, parameters = []) =>
      enqueueCall(() => connection.getFirstAsync(sql, parameters)),
    /** Run one INSERT, UPDATE or DELETE statement. */
    run: (sql, parameters) => runTransaction((transaction) => transaction.run(sql, parameters)),
    runTransaction,

    /** Call listener after each commit that changed one of tableNames. Returns the unsubscriber. */
    subscribe(tableNames, listener) {
      const subscription = { tableNames, listener };
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
      };
    },

    /** Close the connection after the queued calls. Later calls reject. */
    close() {
      subscriptions.clear();
      const result = enqueueCall(() => connection.closeAsync());
      isClosed = true;
      return result;
    },
  };
}
