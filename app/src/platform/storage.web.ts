import type { KeyValueStore, Vault } from './types';

const SESSION = 'careslot.session';

export const preferences: KeyValueStore = localStorage;

export const vault: Vault = {
  cache: sessionStorage,
  open: async () => sessionStorage.getItem(SESSION) ?? localStorage.getItem(SESSION),
  saveSession: async (session, remember) =>
    (remember ? localStorage : sessionStorage).setItem(SESSION, session),
  async wipe() {
    sessionStorage.clear();
    localStorage.removeItem(SESSION);
  },
};
