import { fetchNotifications, postReadNotifications } from "../../api/notifications";
import { getNotifications, replaceNotifications } from "../../database/queries/notifications";
import { getSetting, setSetting } from "../../database/queries/settings";

const STALE_INBOX_SETTING = "isInboxStale";

/** Make the next sync fetch the inbox. */
export function markInboxStale(database) {
  return setSetting(database, STALE_INBOX_SETTING, true);
}

/** Get the IDs of the notifications that were read on this phone but not yet on the server. */
export async function getUnsentReadIds(database) {
  const notifications = await getNotifications(database);
  return notifications.filter(({ isReadPending }) => isReadPending).map(({ id }) => id);
}

export async function syncNotifications({ database, apiClient, signal }) {
  const readIds = await getUnsentReadIds(database);
  if (readIds.length > 0) {
    await postReadNotifications(apiClient, readIds, signal);
  }
  if (readIds.length > 0 || (await getSetting(database, STALE_INBOX_SETTING))) {
    await replaceNotifications(database, await fetchNotifications(apiClient, signal));
    await setSetting(database, STALE_INBOX_SETTING, false);
  }
}
