import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import type { TokenStore } from "./services";

const key = "studiolo.token";
// The iOS keychain outlives the app, and AsyncStorage does not: without this mark, a token is an earlier install's.
const installMark = "studiolo.installed";

export const tokenStore: TokenStore = {
  async read() {
    if (await AsyncStorage.getItem(installMark)) return SecureStore.getItemAsync(key);
    await SecureStore.deleteItemAsync(key);
    return null;
  },
  async save(token) {
    await SecureStore.setItemAsync(key, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(installMark, "yes");
  },
  clear: () => SecureStore.deleteItemAsync(key),
};
