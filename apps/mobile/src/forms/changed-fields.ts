/** An edit sends only what she changed, so that it cannot undo another officer's edit of the rest. */
export function changedFields<Values extends object>(
    earlier: NoInfer<Partial<Values>>,
    values: Values
): Partial<Values> {
    const changed: Partial<Values> = {};
    for (const field in values) {
        if (JSON.stringify(values[field]) !== JSON.stringify(earlier[field])) changed[field] = values[field];
    }
    return changed;
}
