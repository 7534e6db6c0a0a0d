import type { ScreenTable } from "../../navigation/types";
import { GroupPicker } from "./GroupPicker";
import { Opening } from "./Opening";
import { Settings } from "./Settings";
import { SignIn } from "./SignIn";

export type SessionParams = {
    /** While signed in, it renews an expired session and goes back. */
    SignIn: undefined;
    GroupPicker: undefined;
    Opening: undefined;
    Settings: undefined;
};

export const sessionScreens: ScreenTable<SessionParams> = { SignIn, GroupPicker, Opening, Settings };
