import { type Fetch, type Schedule, scheduleOnTimer } from "@shg/api";
import type { Language } from "@shg/types";

/** AsyncStorage fits. A failure must reject: a resolved write is taken as stored. */
export interface KeyValueStorage {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

/** Holds one secret text. `read` may reject or give null, as after a reinstall; the user then signs in again. */
export interface TokenStore {
    read(): Promise<string | null>;
    write(secret: string): Promise<void>;
    clear(): Promise<void>;
}

/**
 * Named texts of up to some megabytes: files on a phone, IndexedDB on the web. Names hold only letters, digits, dots
 * and hyphens. A write need not be atomic, since a text that was cut short is noticed and fetched again.
 */
export interface BookStorage {
    list(): Promise<string[]>;
    /** Null if there is no such text. */
    read(name: string): Promise<string | null>;
    write(name: string, text: string): Promise<void>;
    /** Resolves also if there is no such text. */
    remove(name: string): Promise<void>;
}

export interface Clock {
    /** Milliseconds since the epoch. */
    now(): number;
    schedule: Schedule;
    /** From 0 up to 1, for jitter only. */
    random(): number;
}

export const systemClock: Clock = {
    now: () => Date.now(),
    schedule: scheduleOnTimer,
    random: () => Math.random(),
};

/** Everything that the store needs from the device. */
export interface Ports {
    storage: KeyValueStorage;
    tokens: TokenStore;
    books: BookStorage;
    fetch: Fetch;
    clock: Clock;
    /** Used until the user sets another, such as `https://shg.example.org`. Empty if the build names none. */
    defaultServerAddress: string;
    /** Whether the user may set an `http:` address. */
    allowsPlainHttp: boolean;
    /** Used until the user picks a language. */
    deviceLanguage: Language;
}
