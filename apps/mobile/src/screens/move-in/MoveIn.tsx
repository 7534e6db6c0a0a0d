import { useBooks, useIsOfficer, useRemembered } from "@shg/redux";
import { type ComponentType, useState } from "react";
import { CheckStep } from "./CheckStep";
import { LoansStep } from "./LoansStep";
import { MoneyStep } from "./MoneyStep";
import { NamesStep } from "./NamesStep";
import { SavingsStep } from "./SavingsStep";
import { StartStep } from "./StartStep";
import { type Guide, type Step, type StepProps, steps } from "./steps";

const screens: Record<Exclude<Step, "check">, ComponentType<StepProps>> = {
    start: StartStep,
    money: MoneyStep,
    names: NamesStep,
    savings: SavingsStep,
    loans: LoansStep,
};

/** Each step saves straight to the books, so all that the guide keeps is where she had got to. */
export function MoveIn() {
    const group = useBooks((books) => books.group);
    const isOfficer = useIsOfficer();
    const [reached, setReached] = useRemembered<Step>("moveIn.step", "start");
    const [correcting, setCorrecting] = useState<Step>();

    const isGuided = isOfficer && !group.movedIn;
    const step = correcting ?? (isGuided ? reached : "check");
    const position = steps.indexOf(step);
    const guide: Guide = correcting
        ? { step, isCorrecting: true, previous: "check", next: "check", goTo: () => setCorrecting(undefined) }
        : {
              step,
              isCorrecting: false,
              previous: isGuided ? steps[position - 1] : undefined,
              next: steps[position + 1] ?? step,
              goTo: setReached,
          };

    if (step === "check")
        return <CheckStep group={group} guide={guide} onCorrect={isOfficer ? setCorrecting : undefined} />;
    const Current = screens[step];
    return <Current group={group} guide={guide} />;
}
