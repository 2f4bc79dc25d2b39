import { useInbox } from "./useInbox";

export function useUnreadCount() {
  const { data: notifications = [] } = useInbox();
  return notifications.filter(({ isRead }) => !isRead).length;
}
