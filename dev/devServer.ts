import type { Session } from '../frontend/src/api/schema';

export interface DevMessage {
  channel: 'email' | 'sms' | 'push';
  to: string;
  body: string;
}

const DEV_SERVER_PORT = 8080;

export function getDevServerUrl(hostname: string): string {
  return `http://${hostname}:${DEV_SERVER_PORT}`;
}

/** Client of the dev server's own routes, shared by the dev controls and the end-to-end tests. */
export function createDevServerClient(url: string) {
  async function sendRequest(method: string, path: string, body?: object): Promise<Response> {
    const response = await fetch(url + path, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    if (response.ok) return response;
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }

  async function listMessages(): Promise<DevMessage[]> {
    const response = await sendRequest('GET', '/dev/messages');
    return (await response.json()).items;
  }

  /** Returns the latest code sent to `address`, or to anyone when it is omitted. */
  async function getSignInCode(address?: string): Promise<string | undefined> {
    const message = (await listMessages()).findLast(
      ({ channel, to }) => channel !== 'push' && (!address || to === address),
    );
    return message?.body.match(/\b\d{6}\b/)?.[0];
  }

  async function signIn(email: string): Promise<Session> {
    await sendRequest('POST', '/auth/code/request', { email });
    const code = await getSignInCode(email);
    const response = await sendRequest('POST', '/auth/code/verify', { email, code });
    return response.json();
  }

  return {
    url,
    listMessages,
    getSignInCode,
    signIn,
    setClock: (now: string | Date) => sendRequest('PUT', '/dev/clock', { now }),
    runJobs: () => sendRequest('POST', '/dev/jobs/run'),
  };
}

export type DevServerClient = ReturnType<typeof createDevServerClient>;
