import { parsePhone, Refusal, toAsciiDigits } from "@shg/core";
import type { Language, User } from "@shg/types";
import type { SignInConfig } from "../../config/config";
import type { Database } from "../../database/schema";
import { type CodeSender, SmsFailure } from "../../sms/code-sender";
import { refund, reset, spend } from "./allowances";
import { issueCode, redeemCode, takeTry } from "./codes";
import { dailyGuessesAt, dailySendsTo, guessesFrom, resendsTo, sendsFrom, smsBudget } from "./limits";
import { startSession } from "./sessions";
import { languageOf, userWithPhone } from "./users";

export interface SignInDependencies {
    db: Database;
    clock: () => number;
    config: SignInConfig;
    sendCode: CodeSender;
    /** Tells the operator. */
    warn: (message: string) => void;
}

interface Caller {
    /** As typed. */
    phone: string;
    language?: Language | undefined;
    /** The network that the request came from. */
    address: string;
}

function phoneOf({ phone }: Caller): string {
    const parsed = parsePhone(phone);
    if (parsed.ok) return parsed.value;
    throw new Refusal("invalid_request", { field: "phone" }, "phone: This is not a mobile number");
}

/** Answers alike for a known and an unknown number. */
export async function requestCode(
    { db, clock, config, sendCode, warn }: SignInDependencies,
    caller: Caller
): Promise<void> {
    const phone = phoneOf(caller);
    // Strangers earn money by making servers send SMS to costly numbers abroad.
    if (!config.diallingCodes.some((diallingCode) => phone.startsWith(diallingCode))) {
        const message = `phone: This server sends codes only to numbers in ${config.diallingCodes.join(", ")}`;
        throw new Refusal("invalid_request", { field: "phone" }, message);
    }
    const now = clock();
    const smsAllowances = [resendsTo(phone), dailySendsTo(phone), smsBudget(config, warn)];
    await spend(db, [sendsFrom(caller.address, config), ...smsAllowances], now);
    const code = await issueCode(db, phone, now);
    try {
        await sendCode({ phone, code, language: caller.language ?? (await languageOf(db, phone)) });
    } catch (error) {
        if (!(error instanceof SmsFailure)) throw error;
        // Retrying through a gateway's outage must not lock her out for the day.
        if (!error.mayHaveBeenSent) await refund(db, smsAllowances);
        throw Object.assign(new Refusal("sms_failed"), { cause: error });
    }
}

export async function verifyCode(
    { db, clock, config }: SignInDependencies,
    caller: Caller & { code: string }
): Promise<{ token: string; user: User }> {
    const phone = phoneOf(caller);
    const now = clock();
    await spend(db, [guessesFrom(caller.address, config)], now);
    const salt = await takeTry(db, phone, now);
    // With no live code there is nothing to guess, so a stranger cannot use up her day's guesses unnoticed.
    if (salt === undefined) throw new Refusal("code_incorrect");
    await spend(db, [dailyGuessesAt(phone)], now);
    const code = toAsciiDigits(caller.code).replace(/[\s\p{Cf}-]/gu, "");
    if (!(await redeemCode(db, phone, code, salt))) throw new Refusal("code_incorrect");

    await refund(db, [dailyGuessesAt(phone)]);
    await reset(db, resendsTo(phone));
    const user = await userWithPhone(db, phone, caller.language, now);
    return { token: await startSession(db, user.uid, now), user };
}
