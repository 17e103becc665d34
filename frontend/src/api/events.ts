import { createEmitter } from '../services/emitter';
import type { EventStream } from '../services/types';
import type { ServerEvent } from './schema';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const HANDSHAKE_TIMEOUT_MS = 15_000;
const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;

/** Exponential, with jitter so that clients do not reconnect at once after a server restart. */
function getBackoffMs(failureCount: number): number {
  const limitMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return limitMs * (0.5 + Math.random() / 2);
}

export function createEventStream(apiUrl: string): EventStream {
  const socketUrl = `${apiUrl.replace(/^http/, 'ws')}/events`;
  const events = createEmitter<ServerEvent>();

  const connect: EventStream['connect'] = (getSubscription, onUnauthenticated) => {
    let socket: WebSocket;
    let timer: ReturnType<typeof setTimeout>;
    let failureCount = 0;

    function openSocket() {
      socket = new WebSocket(socketUrl);
      timer = setTimeout(scheduleReconnect, HANDSHAKE_TIMEOUT_MS);
      socket.onopen = () => socket.send(JSON.stringify(getSubscription()));
      socket.onmessage = ({ data }) => handleEvent(JSON.parse(data));
      socket.onclose = ({ code }) => handleClose(code);
    }

    function closeSocket() {
      clearTimeout(timer);
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }

    function scheduleReconnect() {
      closeSocket();
      timer = setTimeout(openSocket, getBackoffMs(failureCount++));
    }

    function handleEvent(event: ServerEvent) {
      if (event.type === 'ready') {
        clearTimeout(timer);
        failureCount = 0;
      }
      events.emit(event);
    }

    function handleClose(code: number) {
      if (code !== UNAUTHENTICATED_CLOSE_CODE) return scheduleReconnect();
      closeSocket();
      onUnauthenticated();
    }

    openSocket();
    return closeSocket;
  };

  return { connect, onEvent: events.subscribe };
}
