import type { BookStorage } from "@shg/redux";
import { createStore, del, get, keys, set } from "idb-keyval";

const store = createStore("shg-books", "texts");

export const bookStorage: BookStorage = {
    list: () => keys<string>(store),
    read: async (name) => (await get<string>(name, store)) ?? null,
    write: (name, text) => set(name, text, store),
    remove: (name) => del(name, store),
};
