import * as Keychain from 'react-native-keychain';
import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';
import type { KeyValueStore, Vault } from './types';

declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

const CACHE_ID = 'cache';
const INSTALLED = 'installed';
const KEY_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

const storeOn = (current: () => MMKV | undefined): KeyValueStore => ({
  getItem: (key) => current()?.getString(key) ?? null,
  setItem: (key, value) => current()?.set(key, value),
  removeItem: (key) => void current()?.remove(key),
});

const plain = createMMKV({ id: 'preferences' });
export const preferences = storeOn(() => plain);

async function readSecret(service: string): Promise<string | null> {
  const entry = await Keychain.getGenericPassword({ service });
  return entry ? entry.password : null;
}

async function writeSecret(service: string, secret: string): Promise<void> {
  await Keychain.setGenericPassword('careslot', secret, {
    service,
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

let encrypted: MMKV | undefined;

async function openCache(): Promise<void> {
  let encryptionKey = await readSecret('cache-key');
  if (!encryptionKey) {
    encryptionKey = Array.from(
      crypto.getRandomValues(new Uint8Array(32)),
      (byte) => KEY_LETTERS[byte % 64],
    ).join('');
    deleteMMKV(CACHE_ID);
    await writeSecret('cache-key', encryptionKey);
  }
  encrypted = createMMKV({ id: CACHE_ID, encryptionKey, encryptionType: 'AES-256' });
}

export const vault: Vault = {
  cache: storeOn(() => encrypted),
  async open() {
    // The keychain outlives an uninstall on iOS, and a session must not.
    await (preferences.getItem(INSTALLED) ? openCache() : vault.wipe());
    preferences.setItem(INSTALLED, 'yes');
    return readSecret('session');
  },
  saveSession: (session) => writeSecret('session', session),
  async wipe() {
    encrypted = undefined;
    for (const service of ['session', 'cache-key']) await Keychain.resetGenericPassword({ service });
    await openCache();
  },
};
