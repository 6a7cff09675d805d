import type { TokenStore } from "./services";

const key = "studiolo.token";

export const tokenStore: TokenStore = {
  read: async () => localStorage.getItem(key),
  save: async (token) => localStorage.setItem(key, token),
  clear: async () => localStorage.removeItem(key),
};
