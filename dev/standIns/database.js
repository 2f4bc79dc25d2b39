import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { getSettings } from "../settings";

/** expo-sqlite's web build. Its writes fail while the isDatabaseFull setting is true. */
export const database = {
  async open(...openArguments) {
    const connection = await openDatabaseAsync(...openArguments);
    const runAsync = connection.runAsync.bind(connection);
    connection.runAsync = async (...runArguments) => {
      if (getSettings().isDatabaseFull) throw new Error("database or disk is full");
      return runAsync(...runArguments);
    };
    return connection;
  },
  remove: deleteDatabaseAsync,
};
