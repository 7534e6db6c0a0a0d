import type { previewShares } from "@shg/core";
import { useBooks } from "@shg/redux";
import { useState } from "react";
import { Button } from "../../components/Button";
import { Hint } from "../../components/Hint";
import { Notice } from "../../components/Notice";
import { Box } from "../../components/primitives/Box";
import { Subheading } from "../../components/Subheading";
import { ValueRow } from "../../components/ValueRow";
import { useTranslation } from "../../i18n";

/** More than a usual group has; beyond it the rest wait for a tap, so that typing stays quick. */
const SHOWN_AT_FIRST = 25;

export function SharesPreview({ preview }: { preview: ReturnType<typeof previewShares> | undefined }) {
    const { t } = useTranslation();
    const members = useBooks((books) => new Map(books.members));
    const [showsAll, setShowsAll] = useState(false);
    if (!preview) return <Hint>{t("savings.share.eachHint")}</Hint>;

    const { shares, shared, leftover } = preview;
    if (shares.length === 0) return <Notice tone="warning">{t("savings.share.nobody")}</Notice>;
    const shown = showsAll ? shares : shares.slice(0, SHOWN_AT_FIRST);
    return (
        <Box testID="shares">
            <Subheading flush>{t("savings.share.each")}</Subheading>
            {shown.map(({ memberId, amount }) => (
                <ValueRow key={memberId} flush label={members.get(memberId)?.name ?? ""} amount={amount} />
            ))}
            {shown.length < shares.length && (
                <Button
                    mode="text"
                    icon="chevron-down"
                    label={t("savings.share.showAll", { members: shares.length })}
                    onPress={() => setShowsAll(true)}
                />
            )}
            <ValueRow flush strong label={t("common.total")} amount={shared} />
            {leftover > 0 && <ValueRow flush label={t("savings.share.leftover")} amount={leftover} />}
        </Box>
    );
}
