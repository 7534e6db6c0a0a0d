import type { Paise } from "@shg/types";

/** Indian grouping is ours to write: `Intl` varies between phones, and `mr-IN` groups the Western way. */
function groupDigits(rupees: number): string {
    return String(rupees).replace(/(\d)(?=(\d\d)*\d{3}$)/g, "$1,");
}

function twoDigits(paise: Paise): string {
    return String(paise % 100).padStart(2, "0");
}

export interface RupeeStyle {
    /** Schedules and reports show `.00` too. */
    alwaysPaise?: boolean;
    /** Puts a plus before money coming in. */
    signed?: boolean;
    /** Leaves the ₹ out, for a table whose heading has it. */
    bare?: boolean;
}

export function formatRupees(amount: Paise, { alwaysPaise, signed, bare }: RupeeStyle = {}): string {
    const size = Math.abs(amount);
    const sign = amount < 0 ? "-" : signed && amount > 0 ? "+" : "";
    const fraction = alwaysPaise || size % 100 !== 0 ? `.${twoDigits(size)}` : "";
    return `${sign}${bare ? "" : "₹"}${groupDigits(Math.floor(size / 100))}${fraction}`;
}

/** An amount as it stands in an input field: `1200` or `19.90`. */
export function amountAsTyped(amount: Paise): string {
    return formatRupees(amount, { bare: true }).replaceAll(",", "");
}
