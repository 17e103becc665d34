import * as z from 'zod/mini';

import type { AuthChannel, SignInCodeRequest } from '../../api';
import { parsePhone, stripBidiControls } from '../../i18n';

/** Returns the normalized e-mail address or phone number, or undefined if `text` is invalid. */
export function parseAddress(channel: AuthChannel, text: string): string | undefined {
  if (channel === 'sms') return parsePhone(text);
  return z.email().safeParse(stripBidiControls(text).trim().toLowerCase()).data;
}

export function toAddressFields(address: string): Pick<SignInCodeRequest, 'email' | 'phone'> {
  return address.includes('@') ? { email: address } : { phone: address };
}
