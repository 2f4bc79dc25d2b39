import { decodeRow, upsertRecords } from "../records";

/** Get the inbox, newest first. Each entry has isRead, and isReadPending until the server knows. */
export async function getNotifications(database) {
  const rows = await database.getAll(
    "SELECT * FROM notifications ORDER BY julianday(createdAt) DESC",
  );
  return rows.map((row) => {
    const notification = decodeRow("notifications", row);
    const isReadPending = row.isReadLocally === 1 && !notification.readAt;
    return {
      ...notification,
      isRead: isReadPending || Boolean(notification.readAt),
      isReadPending,
    };
  });
}

export function markNotificationsRead(database, notificationIds) {
  return database.run(
    `UPDATE notifications SET isReadLocally = 1
     WHERE id IN (SELECT value FROM json_each(?)) AND NOT isReadLocally`,
    [JSON.stringify(notificationIds)],
  );
}

export function replaceNotifications(database, notifications) {
  return database.runTransaction(async (transaction) => {
    await transaction.run(
      "DELETE FROM notifications WHERE id NOT IN (SELECT value FROM json_each(?))",
      [JSON.stringify(notifications.map(({ id }) => id))],
    );
    await upsertRecords(transaction, "notifications", notifications);
  });
}
