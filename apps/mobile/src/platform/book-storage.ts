import type { BookStorage } from "@shg/redux";
import { Directory, File, Paths } from "expo-file-system";

// Not the cache folder, which the system empties: the books must open where there is no signal.
const folder = () => new Directory(Paths.document, "books");

// Each is async so that a full disk, which these calls report by throwing, becomes a rejection.
export const bookStorage: BookStorage = {
    async list() {
        return folder().exists
            ? folder()
                  .list()
                  .map((file) => file.name)
            : [];
    },
    async read(name) {
        const file = new File(folder(), name);
        return file.exists ? file.text() : null;
    },
    async write(name, text) {
        folder().create({ idempotent: true, intermediates: true });
        const file = new File(folder(), name);
        file.create({ overwrite: true });
        file.write(text);
    },
    async remove(name) {
        const file = new File(folder(), name);
        if (file.exists) file.delete();
    },
};
