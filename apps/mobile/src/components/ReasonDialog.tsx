import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import * as z from "zod";
import { typed } from "../forms/typed";
import { useTranslation } from "../i18n";
import type { Action } from "./action";
import { ConfirmDialog } from "./ConfirmDialog";
import { TextField } from "./fields/TextField";
import { LeaveQuestion } from "./LeaveQuestion";

interface Props {
    title: string;
    message?: string;
    /** Above the reason. */
    children?: ReactNode;
    confirm: Omit<Action, "onPress">;
    onConfirm: (reason: string) => unknown;
    onDismiss: () => void;
    /** Why the write was refused. The dialog stays open with the reason still typed. */
    error?: string;
}

const schema = z.object({ reason: typed.reason() });

export function ReasonDialog({ confirm, onConfirm, children, ...dialog }: Props) {
    const { t } = useTranslation();
    const { control, handleSubmit, getValues } = useForm({
        resolver: zodResolver(schema),
        defaultValues: { reason: "" },
    });
    const [isLeaving, setLeaving] = useState(false);
    const back = () => (getValues("reason") ? setLeaving(true) : dialog.onDismiss());
    const submit = () => void handleSubmit(({ reason }) => onConfirm(reason))();

    if (isLeaving) return <LeaveQuestion onLeave={dialog.onDismiss} onStay={() => setLeaving(false)} />;
    return (
        <ConfirmDialog {...dialog} onBack={back} confirm={{ destructive: true, ...confirm, onPress: submit }}>
            {children}
            <TextField control={control} name="reason" label={t("common.reason")} autoFocus onSubmit={submit} />
        </ConfirmDialog>
    );
}
