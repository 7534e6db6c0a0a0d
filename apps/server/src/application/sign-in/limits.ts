import type { SignInConfig } from "../../config/config";
import type { Allowance } from "./allowances";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../durations";

export const CODE_LIFETIME_MS = 5 * MINUTE_MS;
export const TRIES_PER_CODE = 5;
/** Since its last use. A group may meet once a month, and not at all in the monsoon. */
export const SESSION_LIFETIME_MS = 180 * DAY_MS;

/** The first send and three resends. */
export function resendsTo(phone: string): Allowance {
    return { key: `resends:${phone}`, limit: 4, windowMs: 15 * MINUTE_MS, waitMs: MINUTE_MS };
}

export function dailySendsTo(phone: string): Allowance {
    return { key: `sends:${phone}`, limit: 20, windowMs: DAY_MS };
}

export function dailyGuessesAt(phone: string): Allowance {
    return { key: `guesses:${phone}`, limit: 20, windowMs: DAY_MS };
}

export function sendsFrom(address: string, config: SignInConfig): Allowance {
    return { key: `sends-from:${address}`, limit: config.codesPerAddressHour, windowMs: HOUR_MS };
}

export function guessesFrom(address: string, config: SignInConfig): Allowance {
    return { key: `guesses-from:${address}`, limit: 3 * config.codesPerAddressHour, windowMs: HOUR_MS };
}

export function smsBudget(config: SignInConfig, warn: (message: string) => void): Allowance {
    const onUsedUp = () => warn("SHG_SMS_DAILY_BUDGET is spent: no sign-in code is sent until it renews or is raised");
    return { key: "sms-budget", limit: config.dailySmsBudget, windowMs: DAY_MS, onUsedUp };
}
