/** Every stated limit on input, each set well above real use. */
export const limits = {
    /** ₹10 crore. */
    entryPaise: 10_000_000_000,
    annualRatePct: 120,
    instalments: 60,
    monthsAhead: 12,
    nameLength: 120,
    noteLength: 500,
    minutesLength: 5000,
    agendaItems: 50,
    rowsPerWrite: 2000,
    membersPerGroup: 1000,
    bankAccountsPerGroup: 50,
    pageSize: 500,
    bodyBytes: 1024 * 1024,
    earliestYear: 1950,
    latestYear: 2199,
} as const;
