export function useUnreadCount(): number {
  return 0;
}

export function NotificationsController() {
  return null;
}
