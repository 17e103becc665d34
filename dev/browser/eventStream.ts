import { createEventStream } from '../../frontend/src/api/events';
import type { EventStream } from '../../frontend/src/services';

/** The production stream, with its connection state mirrored to `window.preview.isLive`. */
export function createObservedEventStream(apiUrl: string): EventStream {
  const stream = createEventStream(apiUrl);
  stream.onEvent(() => (window.preview.isLive = true));
  return {
    ...stream,
    connect(getSubscription, onUnauthenticated) {
      const disconnect = stream.connect(getSubscription, onUnauthenticated);
      return () => {
        window.preview.isLive = false;
        disconnect();
      };
    },
  };
}
