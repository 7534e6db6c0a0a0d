import { rejected, type Result } from "../errors";
import type { Workspace } from "../session/workspace";

/** Lets go of what only this phone has. If that is the whole group, the group goes from the phone. */
export async function dismissStranded(workspace: Workspace): Promise<Result> {
    const { copy } = workspace;
    const isGone = copy?.stranded.current?.gone;
    if (!(await copy?.stranded.dismiss())) return rejected("storage_failed");
    if (copy && isGone) await workspace.forgetGroup(copy.id);
    workspace.publish();
    return { ok: true };
}
