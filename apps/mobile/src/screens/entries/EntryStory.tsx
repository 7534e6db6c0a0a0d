import type { Books } from "@shg/core";
import { useBooks } from "@shg/redux";
import { authorName, formatMoment, type Translate } from "@shg/translations";
import type { Entry, Id } from "@shg/types";
import { Icon, type IconName } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { Subheading } from "../../components/Subheading";
import { useTranslation } from "../../i18n";
import { correctionLines, reasonLine } from "./change-words";

interface Step {
    icon: IconName;
    title: string;
    lines: string[];
    /** The version that this step wrote. */
    entryId?: Id;
}

function stepsOf(t: Translate, books: Books, entry: Entry, earlier: Entry | undefined): Step[] {
    const name = authorName(t, books, entry.authorId);
    const when = formatMoment(t, entry.createdAt);
    const written: Step = earlier
        ? {
              icon: "pencil-outline",
              title: t("entries.detail.corrected", { name }),
              lines: [when, ...correctionLines(t, books, earlier, entry)],
              entryId: entry.id,
          }
        : {
              icon: "account-edit-outline",
              title: t("entries.detail.entered", { name }),
              lines: [when],
              entryId: entry.id,
          };
    if (!entry.void || entry.replacedBy) return [written];
    const title = t("entries.detail.voided", { name: authorName(t, books, entry.void.authorId) });
    const lines = [formatMoment(t, entry.void.at), reasonLine(t, entry)];
    return [written, { icon: "cancel", title, lines }];
}

interface Props {
    /** Oldest first. */
    versions: Entry[];
    shownId: Id;
    onShow: (entryId: Id) => void;
}

/** Who entered, corrected and voided an entry. Each other version opens from its step. */
export function EntryStory({ versions, shownId, onShow }: Props) {
    const { t } = useTranslation();
    const steps = useBooks(
        (books) => versions.flatMap((entry, position) => stepsOf(t, books, entry, versions[position - 1])),
        [t, versions]
    );
    return (
        <>
            <Subheading>{t("entries.detail.story")}</Subheading>
            {steps.map(({ icon, title, lines, entryId }) => {
                const opens = entryId !== undefined && entryId !== shownId;
                return (
                    <ListRow
                        key={entryId ?? "void"}
                        icon={icon}
                        title={title}
                        description={lines.join("\n")}
                        trailing={opens && <Icon name="chevron-right" size={20} />}
                        onPress={opens ? () => onShow(entryId) : undefined}
                    />
                );
            })}
        </>
    );
}
