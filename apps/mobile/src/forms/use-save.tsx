import { hasRows } from "@shg/core";
import { useAppStore } from "@shg/redux";
import { errorText } from "@shg/translations";
import type { Command, ErrorBody, Id } from "@shg/types";
import { useCallback, useEffect, useRef, useState } from "react";
import { v4 as uuid } from "uuid";
import { DuplicateDialog } from "../components/DuplicateDialog";
import { hideGoodNews, showToast } from "../components/toast";
import { useTranslation } from "../i18n";
import { commandOf, confirmedAsNew, type Draft } from "./draft";

/** The same write again this soon is the second half of a double tap. */
const DOUBLE_TAP_MS = 1000;
/** Most saves end sooner, and drawing the spinner first would only hold them up. */
const QUIET_MS = 100;
/** A pause in her typing or ticking. */
const PAUSE_MS = 200;

type Answer = "same" | "recordToo" | "undecided";

interface SaveOptions {
    /** In place of "Saved"; null for no toast. */
    savedText?: string | null;
    /** Return true if the refusal has been shown elsewhere, so that it does not become `error`. */
    onRefused?: (refusal: ErrorBody, text: string) => boolean;
}

/**
 * One write at a time to the books. `save` gives the record's id, or undefined if nothing more should happen. Call
 * `judgeAhead` whenever what would be saved changes, and Save has only to store it.
 */
export function useSave() {
    const { t } = useTranslation();
    const app = useAppStore();
    const [isSaving, setSaving] = useState(false);
    const [refusal, setRefusal] = useState<ErrorBody>();
    const [question, setQuestion] = useState<{ error: ErrorBody; answer: (answer: Answer) => void }>();
    // The id outlives a failed try: if that was stored after all, the next is known for the same entry.
    const attempt = useRef({ id: "", isUnderWay: false, saved: "", savedAt: 0 });

    const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
    useEffect(() => () => clearTimeout(pause.current), []);
    const judgeAhead = useCallback(
        (draftOf: () => Draft | undefined) => {
            clearTimeout(pause.current);
            pause.current = setTimeout(() => {
                const draft = draftOf();
                const id = (attempt.current.id ||= uuid());
                if (draft) app.preview(commandOf(draft, id, app.store.getState().groups.openId));
            }, PAUSE_MS);
        },
        [app]
    );

    async function submit(command: Command, options: SaveOptions): Promise<Id | undefined> {
        const result = await app.submit(command);
        if (result.ok) {
            if (options.savedText !== null) showToast(options.savedText ?? t("common.saved"));
            return result.resultId;
        }
        const { error } = result;
        hideGoodNews();
        if (error.code !== "possible_duplicate") {
            if (!options.onRefused?.(error, errorText(t, error, app.books()))) setRefusal(error);
            return undefined;
        }

        const answer = await new Promise<Answer>((resolve) => setQuestion({ error, answer: resolve }));
        setQuestion(undefined);
        if (answer === "undecided") return undefined;
        if (answer === "recordToo") return submit(confirmedAsNew(command), options);
        const rest = hasRows(command) ? app.withoutCollisions(command) : null;
        if (rest) return submit(rest, options);
        showToast(t("common.duplicate.notRecorded"));
        return error.duplicates?.[0]?.existingId;
    }

    async function save(draft: Draft, options: SaveOptions = {}): Promise<Id | undefined> {
        const state = attempt.current;
        const json = JSON.stringify(draft);
        if (state.isUnderWay || (state.saved === json && Math.abs(Date.now() - state.savedAt) < DOUBLE_TAP_MS))
            return undefined;
        state.id ||= uuid();
        state.isUnderWay = true;
        const spinner = setTimeout(() => setSaving(true), QUIET_MS);
        setRefusal(undefined);
        const resultId = await submit(commandOf(draft, state.id, app.store.getState().groups.openId), options).finally(
            () => {
                state.isUnderWay = false;
                clearTimeout(spinner);
                setSaving(false);
            }
        );
        if (resultId !== undefined) Object.assign(state, { id: "", saved: json, savedAt: Date.now() });
        return resultId;
    }

    const dialog = question && (
        <DuplicateDialog
            error={question.error}
            onSame={() => question.answer("same")}
            onRecordToo={() => question.answer("recordToo")}
            onDismiss={() => question.answer("undecided")}
        />
    );
    const error = refusal && errorText(t, refusal, app.books());
    return { save, judgeAhead, isSaving, refusal, error, clearError: () => setRefusal(undefined), dialog };
}
