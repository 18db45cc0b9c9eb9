/** Wraps the device storage so that it reads and writes only the keys of one account. */
export function createAccountStorage(storage, userId) {
  const prefix = `rota.account.${userId}.`;
  let isClosed = false;

  async function listKeys(keyPrefix = '') {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix + keyPrefix));
  }

  return {
    getItem: (key) => storage.getItem(prefix + key),
    removeItem: (key) => storage.removeItem(prefix + key),

    async setItem(key, value) {
      if (!isClosed) await storage.setItem(prefix + key, value);
    },

    async entries() {
      const entries = await storage.multiGet(await listKeys());
      return entries.map(([key, value]) => [key.slice(prefix.length), value]);
    },

    async removeByPrefix(keyPrefix) {
      await storage.multiRemove(await listKeys(keyPrefix));
    },

    /** Ignores later writes, such as a response that arrives after sign-out. */
    close() {
      isClosed = true;
    },
  };
}
