import { startEpoch } from "../../database/sync/epochs";

/** Create the API client's onResponse, which notices a restore before the reply is handled. */
export function createEpochObserver(database) {
  let storedEpoch = null;
  return async function observeEpoch({ headers }) {
    const epoch = headers["x-epoch"];
    if (epoch && epoch !== storedEpoch) {
      await startEpoch(database, epoch);
      storedEpoch = epoch;
    }
  };
}
