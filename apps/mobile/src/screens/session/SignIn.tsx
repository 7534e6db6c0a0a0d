import { useSession } from "@shg/redux";
import { useState } from "react";
import type { ScreenProps } from "../../navigation/types";
import { CodeStep } from "./CodeStep";
import { PhoneStep } from "./PhoneStep";

export function SignIn({ navigation }: ScreenProps<"SignIn">) {
    const { user } = useSession();
    const [step, setStep] = useState({ phone: user?.phone ?? "", isCodeSent: false });
    const { phone } = step;
    // After a first sign-in the whole stack is replaced. After a renewal there is a screen to return to.
    const finish = () => user && navigation.canGoBack() && navigation.goBack();

    return step.isCodeSent ? (
        <CodeStep phone={phone} onChangeNumber={() => setStep({ phone, isCodeSent: false })} onSignedIn={finish} />
    ) : (
        <PhoneStep initialPhone={phone} onSent={(sentTo) => setStep({ phone: sentTo, isCodeSent: true })} />
    );
}
