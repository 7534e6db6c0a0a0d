import { verifyGroup } from "../application/verify-group";
import type { Config } from "../config/config";
import { OperatorError } from "../config/operator-error";
import { migrationState } from "../database/migrate";
import { everyGroupId, fileFaults } from "../database/stored-groups";
import { progressOf } from "./progress";
import { requireStore, storeName, withStore } from "./store";

export function verify(config: Config): Promise<void> {
    requireStore(config);
    return withStore(config, async (store) => {
        if ((await migrationState(store.db)).pending.length > 0) {
            throw new OperatorError(`${storeName(config)} is not up to date. Run shg-manager migrate first.`);
        }
        const faults = await fileFaults(store);
        if (faults.length > 0) throw new OperatorError(`${storeName(config)} is damaged:\n${faults.join("\n")}`);

        const onProgress = progressOf("Verifying", "groups");
        let checked = 0;
        let differing = 0;
        for await (const groupId of everyGroupId(store.db)) {
            const differences = await verifyGroup(store.db, groupId);
            for (const difference of differences) console.log(`Group ${groupId}: ${difference}`);
            if (differences.length > 0) differing++;
            onProgress(++checked);
        }
        console.log(`Groups checked: ${checked}. With differences: ${differing}.`);
        if (differing > 0) process.exitCode = 1;
    });
}
