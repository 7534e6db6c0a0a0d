import type { Group } from "@shg/types";

export const steps = ["start", "money", "names", "savings", "loans", "check"] as const;
export type Step = (typeof steps)[number];

export interface Guide {
    step: Step;
    /** Undefined where Back leaves the guide. */
    previous: Step | undefined;
    next: Step;
    goTo: (step: Step) => void;
    /** She came from the balance sheet to correct one thing, and returns to it. */
    isCorrecting: boolean;
}

export interface StepProps {
    group: Group;
    guide: Guide;
}
