/** A browser has no place for a secret but an HttpOnly cookie, so this store only names accounts. */
export const usesRefreshCookie: boolean = true;

export const secureStore = {
  read: async (key: string): Promise<string | null> => localStorage.getItem(key),
  write: async (key: string, value: string): Promise<void> => localStorage.setItem(key, value),
  erase: async (key: string): Promise<void> => localStorage.removeItem(key),
};
