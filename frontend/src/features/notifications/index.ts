export { NotificationsController } from './NotificationsController';
export { useUnreadCount } from './queries';
