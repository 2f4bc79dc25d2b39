import initSqlJs from "sql.js";

let sqlJsPromise;

export function loadSqlJs() {
  sqlJsPromise ??= initSqlJs();
  return sqlJsPromise;
}

// expo-sqlite takes one array, one object of named parameters, or variadic values.
function normalizeParameters(parameters) {
  const [first] = parameters;
  const isCollection = typeof first === "object" && first !== null && !ArrayBuffer.isView(first);
  const values = parameters.length === 1 && isCollection ? first : parameters;
  return Array.isArray(values) ? values.map((value) => value ?? null) : values;
}

function selectRows(engine, sql, parameters) {
  const statement = engine.prepare(sql);
  try {
    statement.bind(normalizeParameters(parameters));
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

/** The database service on sql.js. A database keeps its rows until `remove(name)`. */
export function createFakeDatabaseService() {
  const enginesByName = new Map();
  let processId = 0;
  let statementInterceptor = null;

  function createConnection(name, engine) {
    const ownerProcessId = processId;
    let isClosed = false;

    async function execute(sql, runStatement) {
      if (statementInterceptor && ownerProcessId === processId) await statementInterceptor(sql);
      // The code of a terminated process never continues.
      if (ownerProcessId !== processId) return new Promise(() => {});
      if (isClosed) throw new Error(`Access to closed resource: database "${name}"`);
      return runStatement();
    }

    return {
      async execAsync(sql) {
        await execute(sql, () => engine.exec(sql));
      },
      runAsync: (sql, ...parameters) =>
        execute(sql, () => {
          selectRows(engine, sql, parameters);
          const changes = engine.getRowsModified();
          const [row] = selectRows(engine, "SELECT last_insert_rowid() AS id", []);
          return { changes, lastInsertRowId: row.id };
        }),
      getAllAsync: (sql, ...parameters) => execute(sql, () => selectRows(engine, sql, parameters)),
      getFirstAsync: (sql, ...parameters) =>
        execute(sql, () => selectRows(engine, sql, parameters)[0] ?? null),
      async closeAsync() {
        isClosed = true;
      },
    };
  }

  return {
    async open(name) {
      const { Database } = await loadSqlJs();
      if (!enginesByName.has(name)) enginesByName.set(name, new Database());
      return createConnection(name, enginesByName.get(name));
    },
    async remove(name) {
      enginesByName.delete(name);
    },

    listNames: () => [...enginesByName.keys()],
    /** Awaits `interceptor(sql)` before each statement; it throws to make the statement fail. */
    setStatementInterceptor(interceptor) {
      statementInterceptor = interceptor;
    },
    /** Rolls back open transactions and suspends every open connection, as process death does. */
    terminateConnections() {
      processId += 1;
      // SAVEPOINT starts a transaction if none is open, so ROLLBACK is always valid.
      enginesByName.forEach((engine) => engine.exec("SAVEPOINT termination; ROLLBACK"));
    },
  };
}
