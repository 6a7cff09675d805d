import AsyncStorage from "@react-native-async-storage/async-storage";
import { tokenStore } from "../../frontend/src/device/tokenStore";
import { phone } from "./support/expoModules";

test("a token that the keychain kept from an earlier install is thrown away", async () => {
  await tokenStore.save("a token");
  expect(await tokenStore.read()).toBe("a token");
  await AsyncStorage.clear();
  expect(await tokenStore.read()).toBeNull();
  expect(phone.keychain.size).toBe(0);
});
