import type { Notification } from '../frontend/src/api/schema';
import type { PushGateway } from '../frontend/src/services';
import { createEmitter } from '../frontend/src/services/emitter';

export interface FakePushGateway extends PushGateway {
  /** Every message delivered so far, oldest first. */
  messages: Notification[];
  emit(message: Notification): void;
}

/** Records and forwards the messages of `upstream`, and emits further ones on demand. */
export function createFakePushGateway(upstream: PushGateway): FakePushGateway {
  const messages: Notification[] = [];
  const { emit, subscribe } = createEmitter<Notification>();
  subscribe((message) => messages.push(message));
  upstream.onMessage(emit);
  return { messages, emit, register: upstream.register, onMessage: subscribe };
}
