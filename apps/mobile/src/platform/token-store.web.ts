import AsyncStorage from "@react-native-async-storage/async-storage";
import type { TokenStore } from "@shg/redux";

const KEY = "shg.token";

/** A browser has no keychain. The content security policy keeps other people's scripts away from this. */
export const tokenStore: TokenStore = {
    read: () => AsyncStorage.getItem(KEY),
    write: (secret) => AsyncStorage.setItem(KEY, secret),
    clear: () => AsyncStorage.removeItem(KEY),
};
