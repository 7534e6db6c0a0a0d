import AsyncStorage from "@react-native-async-storage/async-storage";
import { type Ports, systemClock } from "@shg/redux";
import { type Language, languages } from "@shg/types";
import { bookStorage } from "./book-storage";
import { languageCodes } from "./language-codes";
import { server } from "./server";
import { tokenStore } from "./token-store";

/** The first of the phone's languages that the app speaks. */
function deviceLanguage(): Language {
    const spoken = languageCodes().flatMap((code) => languages.filter((language) => language === code));
    return spoken[0] ?? "en";
}

export function devicePorts(): Ports {
    return {
        storage: AsyncStorage,
        tokens: tokenStore,
        books: bookStorage,
        fetch: (url, init) => fetch(url, init),
        clock: systemClock,
        defaultServerAddress: server.defaultAddress,
        allowsPlainHttp: server.allowsPlainHttp,
        deviceLanguage: deviceLanguage(),
    };
}
