import type { TokenStore } from "@shg/redux";
import * as SecureStore from "expo-secure-store";

const KEY = "session";
// Never copied to another phone by a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
    read: () => SecureStore.getItemAsync(KEY, options),
    write: (secret) => SecureStore.setItemAsync(KEY, secret, options),
    clear: () => SecureStore.deleteItemAsync(KEY, options),
};
