import createClient, { type Client } from 'openapi-fetch';

import type { DevServerClient } from '../../dev/devServer';
import type { paths, User } from '../../frontend/src/api/schema';
import { TIME_ZONE } from './environment';

export interface TestUser extends User {
  token: string;
  /** Calls the API as this user, and throws on an error status. */
  api: Client<paths>;
}

export async function getData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await request;
  if (data === undefined) throw new Error('response has no body');
  return data;
}

export async function signInUser(server: DevServerClient, email: string): Promise<TestUser> {
  const { token, user } = await server.signIn(email);
  const api = createClient<paths>({
    baseUrl: server.url,
    headers: { Authorization: `Bearer ${token}` },
  });
  api.use({
    async onResponse({ request, response }) {
      if (response.ok) return;
      const body = await response.text();
      throw new Error(`${request.method} ${request.url} returned ${response.status}: ${body}`);
    },
  });
  return { ...user, token, api };
}

export async function completeProfile(user: TestUser, displayName: string): Promise<TestUser> {
  const body = { displayName, timeZone: TIME_ZONE };
  return { ...user, ...(await getData(user.api.PATCH('/me', { body }))) };
}
