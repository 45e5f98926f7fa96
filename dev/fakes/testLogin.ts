import type { Api } from '@plimsoll/mobile/src/api/client';
import type { SignedIn } from '@plimsoll/training';

export const SAMPLE_EMAIL = 'sample@example.com';

/** The latest code that the dev backend's mail catcher holds for an address. */
export async function codeInInbox(api: Api, email: string): Promise<string> {
  const { code } = await api<{ code: string }>(
    'GET',
    `/dev/inbox?email=${encodeURIComponent(email)}`,
  );
  return code;
}

export async function signInThroughInbox(api: Api, email: string): Promise<SignedIn> {
  await api('POST', '/auth/email', { email });
  return api<SignedIn>('POST', '/auth/verify', { email, code: await codeInInbox(api, email) });
}
