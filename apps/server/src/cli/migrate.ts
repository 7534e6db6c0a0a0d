import type { Config } from "../config/config";
import { openMigrated, storeName } from "./store";

export async function migrate(config: Config): Promise<void> {
    const store = await openMigrated(config);
    await store.close();
    if (store.migrated.length > 0) console.log(`Ran ${store.migrated.join(", ")}`);
    console.log(`${storeName(config)} is up to date.`);
}
