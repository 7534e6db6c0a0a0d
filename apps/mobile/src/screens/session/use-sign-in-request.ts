import type { Result } from "@shg/redux";
import { errorText } from "@shg/translations";
import type { ErrorBody } from "@shg/types";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "../../i18n";

/** One sign-in request at a time, with its failure in words. A wait that the server asks for counts down. */
export function useSignInRequest() {
    const { t } = useTranslation();
    const [isBusy, setBusy] = useState(false);
    const [failure, setFailure] = useState<{ error: ErrorBody; at: number }>();
    const [now, setNow] = useState(0);
    const isUnderWay = useRef(false);

    // By the clock, not by counting ticks: timers stop while she is reading her SMS.
    const waitMs = failure ? failure.at + (failure.error.retryAfterSeconds ?? 0) * 1000 - Math.max(now, failure.at) : 0;
    const isLimited = failure?.error.code === "too_many_requests" && failure.error.retryAfterSeconds !== undefined;
    const mustWait = isLimited && waitMs > 0;
    useEffect(() => {
        if (!mustWait) return undefined;
        const timer = setInterval(() => setNow(Date.now()), 1000);
        return () => clearInterval(timer);
    }, [mustWait]);

    async function run(request: () => Promise<Result>): Promise<boolean> {
        if (isUnderWay.current) return false;
        isUnderWay.current = true;
        setBusy(true);
        setFailure(undefined);
        const result = await request();
        isUnderWay.current = false;
        setBusy(false);
        if (!result.ok) setFailure({ error: result.error, at: Date.now() });
        return result.ok;
    }

    const error = isLimited && !mustWait ? undefined : failure?.error;
    const message =
        error && errorText(t, { ...error, retryAfterSeconds: mustWait ? Math.ceil(waitMs / 1000) : undefined });
    return { run, isBusy, mustWait, code: error?.code, message, clear: () => setFailure(undefined) };
}
