import * as SecureStore from "expo-secure-store";
import type { TokenStore } from "./services";

const key = "studiolo.token";

export const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(key),
  save: (token) => SecureStore.setItemAsync(key, token),
  clear: () => SecureStore.deleteItemAsync(key),
};
