import { File } from "expo-file-system";
import * as SecureStore from "expo-secure-store";
import { bookStorage } from "./book-storage";
import { tokenStore } from "./token-store";

describe("the token", () => {
    it("is kept in the secure store, for this device only, until it is cleared", async () => {
        await tokenStore.write("secret");
        expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session", "secret", {
            keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        });
        expect(await tokenStore.read()).toBe("secret");
        await tokenStore.clear();
        expect(await tokenStore.read()).toBeNull();
    });
});

describe("the books' files", () => {
    it("are none on a new phone", async () => {
        expect(await bookStorage.list()).toEqual([]);
        expect(await bookStorage.read("copy.1")).toBeNull();
        await expect(bookStorage.remove("copy.1")).resolves.toBeUndefined();
    });

    it("are written, replaced, listed and removed by name", async () => {
        await bookStorage.write("copy.1", "a first and longer text");
        await bookStorage.write("copy.1", "बचत");
        await bookStorage.write("copy.2", "");
        expect(await bookStorage.read("copy.1")).toBe("बचत");
        await bookStorage.remove("copy.2");
        expect(await bookStorage.list()).toEqual(["copy.1"]);
    });

    it("reject when the disk is full", async () => {
        jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
            throw new Error("No space left");
        });
        await expect(bookStorage.write("copy.3", "text")).rejects.toThrow("No space left");
    });
});
