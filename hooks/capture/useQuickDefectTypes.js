import { getSetting, setSetting } from "../../database/queries/settings";
import { getQuickDefectTypeIds } from "../../domain/capture/cameraFindings";
import { logError } from "../../utils/errorLog";
import { useDatabaseQuery } from "../useDatabaseQuery";
import { useSession } from "../useSession";

const SETTING_NAME = "recentDefectTypes";

async function getDefectTypeIds(database) {
  return getQuickDefectTypeIds((await getSetting(database, SETTING_NAME)) ?? []);
}

function moveToFront(database, defectTypeId) {
  return database.runTransaction(async (transaction) => {
    const ids = getQuickDefectTypeIds([defectTypeId, ...(await getDefectTypeIds(transaction))]);
    await setSetting(transaction, SETTING_NAME, ids);
  });
}

/** Get the defect types that the camera offers, the most recently used on this phone first. */
export function useQuickDefectTypes() {
  const { database } = useSession();
  const { data: defectTypeIds = [] } = useDatabaseQuery(getDefectTypeIds, ["settings"]);
  return {
    defectTypeIds,
    recordDefectType: (defectTypeId) =>
      moveToFront(database, defectTypeId).catch((error) => logError("store defect type", error)),
  };
}
