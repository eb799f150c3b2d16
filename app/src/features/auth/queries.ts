import type { Admission } from '@careslot/core/shapes/account';
import { Platform } from 'react-native';
import { api, reply } from '../../lib/api';
import { type Loaded, useGet } from '../../lib/queries';
import { leaveFor } from '../../platform/host';
import { vault } from '../../platform/storage';

type Credentials = { email: string; password: string };

const VERIFIER = 'sign-in-verifier';

export const useSignInOptions = (): Loaded<{ google: boolean; emailDelivers: boolean }> =>
  useGet('/auth/options');

export const signIn = (body: Credentials): Promise<Admission> => reply(api().POST('/auth/signin', { body }));
export const signUp = (body: Credentials): Promise<unknown> => reply(api().POST('/auth/signup', { body }));
export const verify = (body: { email: string; code: string; password?: string }): Promise<Admission> =>
  reply(api().POST('/auth/verify', { body }));
export const requestReset = (email: string): Promise<unknown> =>
  reply(api().POST('/auth/forgot', { body: { email } }));
export const reset = (body: Credentials & { code: string }): Promise<Admission> =>
  reply(api().POST('/auth/reset', { body }));
export const passSecondStep = (body: { ticket: string; code: string }): Promise<Admission> =>
  reply(api().POST('/auth/second-step', { body }));

export async function leaveForGoogle(): Promise<void> {
  const { url, verifier } = await reply(
    api().POST('/auth/google/start', { body: { returnTo: Platform.OS === 'web' ? 'web' : 'app' } }),
  );
  vault.cache.setItem(VERIFIER, verifier);
  await leaveFor(url);
}

/** Null unless the address is Google's answer to a sign-in that this app began. */
export async function finishGoogle(url?: string | null): Promise<Admission | null> {
  const answer = new URLSearchParams(url?.split('/oauth?')[1] ?? '');
  const [code, state, verifier] = [answer.get('code'), answer.get('state'), vault.cache.getItem(VERIFIER)];
  if (!code || !state || !verifier) return null;
  vault.cache.removeItem(VERIFIER);
  return reply(api().POST('/auth/google/finish', { body: { code, state, verifier } }));
}
