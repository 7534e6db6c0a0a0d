import { modeOfAccount } from "../../accounts/mode";
import type { Cast, Choice } from "./cast";

export function mistakeChoices(cast: Cast): Choice[] {
    const { upTo, pick, make, date, account, reason, entry } = cast;
    return [
        [5, entry, () => make("voidEntry", { reason }, { id: entry!.id })],
        [1, entry?.batchId, () => make("voidBatch", { reason }, { batchId: entry!.batchId })],
        [
            5,
            entry,
            () =>
                make(
                    "correctEntry",
                    { reason, ...pick([{ amount: 1 + upTo(entry!.amount * 2) }, { date }, modeOfAccount(account)]) },
                    { id: entry!.id }
                ),
        ],
    ];
}
