import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import type { AccountsParams } from "../screens/accounts/routes";
import type { ActivitiesParams } from "../screens/activities/routes";
import type { EntriesParams } from "../screens/entries/routes";
import type { GroupParams } from "../screens/group/routes";
import type { LoansParams } from "../screens/loans/routes";
import type { MeetingsParams } from "../screens/meetings/routes";
import type { MembersParams } from "../screens/members/routes";
import type { MoveInParams } from "../screens/move-in/routes";
import type { ReportsParams } from "../screens/reports/routes";
import type { SavingsParams } from "../screens/savings/routes";
import type { SessionParams } from "../screens/session/routes";
import type { StatementsParams } from "../screens/statements/routes";
import type { SyncParams } from "../screens/sync/routes";

export type RootParams = AccountsParams &
    ActivitiesParams &
    EntriesParams &
    GroupParams &
    LoansParams &
    MeetingsParams &
    MembersParams &
    MoveInParams &
    ReportsParams &
    SavingsParams &
    SessionParams &
    StatementsParams &
    SyncParams;

export type ScreenName = keyof RootParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<RootParams, Name>;

/** A feature's screens by name. */
export type ScreenTable<Params> = { [Name in keyof Params & ScreenName]?: ComponentType<ScreenProps<Name>> };

declare global {
    namespace ReactNavigation {
        interface RootParamList extends RootParams {}
    }
}
