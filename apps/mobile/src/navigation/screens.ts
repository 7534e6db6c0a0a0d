import { accountsScreens } from "../screens/accounts/routes";
import { activitiesScreens } from "../screens/activities/routes";
import { entriesScreens } from "../screens/entries/routes";
import { groupScreens } from "../screens/group/routes";
import { loansScreens } from "../screens/loans/routes";
import { meetingsScreens } from "../screens/meetings/routes";
import { membersScreens } from "../screens/members/routes";
import { moveInScreens } from "../screens/move-in/routes";
import { reportsScreens } from "../screens/reports/routes";
import { savingsScreens } from "../screens/savings/routes";
import { sessionScreens } from "../screens/session/routes";
import { statementsScreens } from "../screens/statements/routes";
import { syncScreens } from "../screens/sync/routes";
import type { RootParams, ScreenTable } from "./types";

export const screens: ScreenTable<RootParams> = {
    ...accountsScreens,
    ...activitiesScreens,
    ...entriesScreens,
    ...groupScreens,
    ...loansScreens,
    ...meetingsScreens,
    ...membersScreens,
    ...moveInScreens,
    ...reportsScreens,
    ...savingsScreens,
    ...sessionScreens,
    ...statementsScreens,
    ...syncScreens,
};
