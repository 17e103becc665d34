import { QueryObserver } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { getCommitteeKey } from '../../api';
import { buildToken, failConnection, setOnline } from '../../testing';
import { buildNotification } from '../../testing/notificationBuilders';
import { renderNotificationsController } from '../../testing/renderNotificationsController';

const CHANGE_EVENT = { type: 'committee_changed', committeeId: 'committee-1' };

describe('connection', () => {
  it('registers the installation and subscribes with both tokens', async () => {
    const { server, services } = await renderNotificationsController();

    expect(server.getRequests('PUT /device-tokens')[0].body).toEqual({
      token: 'device-token',
      platform: Platform.OS,
    });
    expect(services.eventStream.connect.mock.lastCall[0]()).toEqual({
      token: buildToken(),
      deviceToken: 'device-token',
    });
  });

  it('subscribes without pushes when the registration fails', async () => {
    const { services } = await renderNotificationsController({
      routes: { 'PUT /device-tokens': failConnection },
    });

    expect(services.eventStream.connect.mock.lastCall[0]()).toEqual({ token: buildToken() });
  });

  it('disconnects while offline and connects again when online', async () => {
    const { connect } = (await renderNotificationsController()).services.eventStream;

    setOnline(false);
    expect(connect.mock.results[0].value).toHaveBeenCalled();

    setOnline(true);
    await waitFor(() => expect(connect).toHaveBeenCalledTimes(2));
  });

  it('replaces the connection on return to the foreground', async () => {
    AppState.addEventListener.mockClear();
    const { connect } = (await renderNotificationsController()).services.eventStream;

    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
    );

    expect(connect.mock.results[0].value).toHaveBeenCalled();
    expect(connect).toHaveBeenCalledTimes(2);
  });

  it('signs out when the server refuses the token', async () => {
    const { services } = await renderNotificationsController();
    const [, onUnauthenticated] = services.eventStream.connect.mock.lastCall;

    await act(async () => onUnauthenticated());

    expect(await services.tokenStorage.getToken()).toBeNull();
  });
});

describe('events', () => {
  it.each([
    ['committee_changed', CHANGE_EVENT, ['committee-1']],
    ['push', { type: 'push', payload: buildNotification() }, ['committee-1']],
    ['ready', { type: 'ready' }, ['committee-1', 'committee-2']],
  ])('%s invalidates the committees that may have changed', async (_type, event, expectedIds) => {
    const { queryClient, emitEvent } = await renderNotificationsController();
    const ids = ['committee-1', 'committee-2'];
    ids.forEach((id) => queryClient.setQueryData(getCommitteeKey(id), {}));

    await emitEvent(event);

    const isInvalidated = (id) => queryClient.getQueryState(getCommitteeKey(id)).isInvalidated;
    await waitFor(() => expect(ids.filter(isInvalidated)).toEqual(expectedIds));
  });

  it('treats a response that was in flight during an event as stale', async () => {
    const { queryClient, emitEvent } = await renderNotificationsController();
    const queryKey = getCommitteeKey('committee-1');
    let resolveRequest;
    const queryFn = jest.fn().mockResolvedValue('current');
    queryFn.mockReturnValueOnce(new Promise((resolve) => (resolveRequest = resolve)));
    const unsubscribe = new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {});

    await emitEvent(CHANGE_EVENT);
    await waitFor(() => expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true));
    resolveRequest('stale');

    await waitFor(() => expect(queryClient.getQueryData(queryKey)).toBe('current'));
    unsubscribe();
  });

  it('does not repeat a request that began after the event', async () => {
    const { queryClient, services } = await renderNotificationsController();
    const queryKey = getCommitteeKey('committee-1');
    let resolveRequest;
    const queryFn = jest.fn(() => new Promise((resolve) => (resolveRequest = resolve)));

    services.eventStream.emit(CHANGE_EVENT);
    const unsubscribe = new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {});
    await waitFor(() => expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true));
    await act(async () => resolveRequest('current'));

    expect(queryFn).toHaveBeenCalledTimes(1);
    unsubscribe();
  });

  it('refetches a summary once for a burst of events', async () => {
    const { server, services } = await renderNotificationsController();

    Array(5).fill(CHANGE_EVENT).forEach(services.eventStream.emit);

    await waitFor(() => expect(server.getRequests('GET /reminders').length).toBeGreaterThan(1));
    expect(server.getRequests('GET /reminders')).toHaveLength(2);
  });
});
