import { act, waitFor } from '@testing-library/react-native';

import type { ServerEvent } from '../api';
import { NotificationsController } from '../features/notifications';
import { renderWithProviders, type RenderOptions } from './render';

/** Renders the controller and waits until it has connected the event stream. */
export async function renderNotificationsController(options: RenderOptions = {}) {
  const routes = {
    'PUT /device-tokens': null,
    'GET /reminders': { items: [] },
    'POST /notifications/read': { unreadCount: 0 },
    ...options.routes,
  };
  const result = renderWithProviders(<NotificationsController />, { ...options, routes });
  const { eventStream } = result.services;
  await waitFor(() => expect(eventStream.connect).toHaveBeenCalled());
  await waitFor(() => expect(result.queryClient.isFetching()).toBe(0));
  return { ...result, emitEvent: (event: ServerEvent) => act(async () => eventStream.emit(event)) };
}
