import { memo, type ReactNode } from "react";

/** A form is redrawn once it is ready and whenever a watched value changes. A field hears of its own changes. */
export function memoField<Field extends (props: never) => ReactNode>(field: Field): Field {
    // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- `memo` drops a component's type parameters
    return memo(field) as unknown as Field;
}
