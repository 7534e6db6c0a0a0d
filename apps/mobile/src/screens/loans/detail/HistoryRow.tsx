import { useNavigation } from "@react-navigation/native";
import { splitOf } from "@shg/core";
import { useBooks } from "@shg/redux";
import type { Entry } from "@shg/types";
import { Hint } from "../../../components/Hint";
import { useTranslation } from "../../../i18n";
import { EntryRow } from "../../entries/EntryRow";
import { splitText } from "../words";

/** An entry of the loan in view. The loan's own row opens its entry too, not this screen again. */
export function HistoryRow({ entry }: { entry: Entry }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const split = useBooks(
        (books) => entry.kind === "repayment" && entry.method !== "writeOff" && !entry.void && splitOf(books, entry),
        [entry]
    );
    return (
        <EntryRow hideWho entry={entry} onPress={() => navigation.navigate("EntryDetail", { entryId: entry.id })}>
            {split && <Hint>{splitText(t, split)}</Hint>}
        </EntryRow>
    );
}
