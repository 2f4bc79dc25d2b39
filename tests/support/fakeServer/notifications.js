export function createNotificationRoutes({ state }) {
  return {
    "GET /notifications": () => ({ body: { notifications: state.notifications } }),
    "POST /notifications/read": ({ body: { ids } }) => {
      const readAt = new Date().toISOString();
      state.notifications = state.notifications.map((notification) =>
        ids.includes(notification.id) ? { ...notification, readAt } : notification,
      );
      return { status: 204 };
    },
    "POST /devices": () => ({ status: 204 }),
    "DELETE /devices": () => ({ status: 204 }),
  };
}
