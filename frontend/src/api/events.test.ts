import { createEventStream } from './events';

const SUBSCRIPTION = { token: 'session-token', deviceToken: 'device-token' };

let sockets;

class FakeWebSocket {
  send = jest.fn();
  close = jest.fn();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }
}

const receiveEvent = (event) => sockets.at(-1).onmessage({ data: JSON.stringify(event) });
const dropConnection = (code = 1006) => sockets.at(-1).onclose({ code });

function connectStream() {
  const stream = createEventStream('https://api.baari.test');
  const onUnauthenticated = jest.fn();
  return {
    stream,
    onUnauthenticated,
    disconnect: stream.connect(() => SUBSCRIPTION, onUnauthenticated),
  };
}

function measureReconnectDelay() {
  const droppedAt = jest.now();
  dropConnection();
  jest.advanceTimersToNextTimer();
  return jest.now() - droppedAt;
}

beforeEach(() => {
  sockets = [];
  globalThis.WebSocket = FakeWebSocket;
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('sends the token as the first message and not in the URL', () => {
  connectStream();
  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.baari.test/events');
  expect(sockets[0].send).toHaveBeenCalledWith(JSON.stringify(SUBSCRIPTION));
});

it('delivers events to listeners', () => {
  const listener = jest.fn();
  connectStream().stream.onEvent(listener);

  receiveEvent({ type: 'committee_changed', committeeId: 'committee-1' });

  expect(listener).toHaveBeenCalledWith({ type: 'committee_changed', committeeId: 'committee-1' });
});

it('doubles the reconnect delay up to a limit', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  connectStream();

  const delays = Array.from({ length: 7 }, measureReconnectDelay);

  expect(delays).toEqual([750, 1_500, 3_000, 6_000, 12_000, 22_500, 22_500]);
  expect(sockets).toHaveLength(8);
});

it('resets the reconnect delay once the server is ready', () => {
  connectStream();
  Array.from({ length: 5 }, measureReconnectDelay);

  receiveEvent({ type: 'ready' });

  expect(measureReconnectDelay()).toBeLessThanOrEqual(1_000);
});

it('replaces a socket that is not ready within 15 seconds', () => {
  connectStream();

  jest.advanceTimersByTime(16_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('keeps a ready socket open', () => {
  connectStream();
  receiveEvent({ type: 'ready' });

  jest.advanceTimersByTime(600_000);

  expect(sockets[0].close).not.toHaveBeenCalled();
});

it('reports close code 4401 and does not reconnect', () => {
  const { onUnauthenticated } = connectStream();

  dropConnection(4401);
  jest.advanceTimersByTime(60_000);

  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

it('cancels a scheduled reconnect on disconnect', () => {
  const { disconnect } = connectStream();
  dropConnection();

  disconnect();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
