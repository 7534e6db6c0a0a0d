import accounts from "./accounts.json" with { type: "json" };
import activities from "./activities.json" with { type: "json" };
import auth from "./auth.json" with { type: "json" };
import common from "./common.json" with { type: "json" };
import entries from "./entries.json" with { type: "json" };
import errors from "./errors.json" with { type: "json" };
import group from "./group.json" with { type: "json" };
import loans from "./loans.json" with { type: "json" };
import meetings from "./meetings.json" with { type: "json" };
import members from "./members.json" with { type: "json" };
import moveIn from "./moveIn.json" with { type: "json" };
import reports from "./reports.json" with { type: "json" };
import savings from "./savings.json" with { type: "json" };
import settings from "./settings.json" with { type: "json" };
import statements from "./statements.json" with { type: "json" };
import sync from "./sync.json" with { type: "json" };

export const mr = {
    accounts,
    activities,
    auth,
    common,
    entries,
    errors,
    group,
    loans,
    meetings,
    members,
    moveIn,
    reports,
    savings,
    settings,
    statements,
    sync,
};
