import { createFakeServices } from '../../testing/createFakeServices';
import { buildNotification } from '../../testing/notificationBuilders';
import { createPushGateway } from './pushGateway';

const { eventStream } = createFakeServices();

it('registers with the same token after a restart', async () => {
  const token = await createPushGateway(eventStream).register();

  expect(token).toHaveLength(36);
  expect(await createPushGateway(eventStream).register()).toBe(token);
});

it('delivers only the push events of the stream', () => {
  const listener = jest.fn();
  const payload = buildNotification();
  createPushGateway(eventStream).onMessage(listener);

  eventStream.emit({ type: 'committee_changed', committeeId: 'committee-1' });
  eventStream.emit({ type: 'push', payload });

  expect(listener.mock.calls).toEqual([[payload]]);
});
