import { type Books, todayInIndia, withoutCollisions } from "@shg/core";
import type { Command, Id, Language } from "@shg/types";
import type { Device } from "./device";
import type { Rejected, Result } from "./errors";
import { discard, keepStanding, resend, saveTheRest } from "./outbox/repairs";
import { type Judgement, preview, refused, submit } from "./outbox/submit";
import type { Ports } from "./ports";
import { dismissStranded } from "./recovery/dismiss-stranded";
import { resendStranded } from "./recovery/resend-stranded";
import { Session } from "./session/session";
import type { Workspace } from "./session/workspace";
import { groupsChanged } from "./state/groups-slice";
import { sessionChanged } from "./state/session-slice";
import { createReduxStore } from "./state/store";
import { Turns } from "./storage/turns";
import { Repeater } from "./sync/repeater";

const DATE_CHECK_MS = 60_000;

/** Everything that the app can ask of the store. It starts reading what is stored at once. */
export function createAppStore(ports: Ports) {
    const store = createReduxStore();
    const turns = { settings: new Turns(), queue: new Turns(), books: new Turns() };
    const device: Device = { ports, store, turns, inForeground: true };
    const session = new Session(device);

    const showToday = () => store.dispatch(sessionChanged({ today: todayInIndia(ports.clock.now()) }));
    const calendar = new Repeater(ports.clock, async () => {
        showToday();
        return device.inForeground ? DATE_CHECK_MS : null;
    });
    store.dispatch(sessionChanged({ language: ports.deviceLanguage }));
    showToday();
    void calendar.wake();

    const started = session.start();

    function signedIn<Args extends unknown[], Value>(action: (workspace: Workspace, ...args: Args) => Promise<Value>) {
        return async (...args: Args): Promise<Value | Rejected> => {
            await started;
            return session.workspace ? action(session.workspace, ...args) : refused("signed_out");
        };
    }

    const refresh = async () => session.workspace?.syncNow();

    return {
        store,
        /** Resolves once the stored session, queue and open group have been read. It never waits for the network. */
        started,

        requestCode: (phone: string) => session.requestCode(phone),
        /** Also renews an expired session in place, given the same phone. */
        verifyCode: (phone: string, code: string) => session.verifyCode(phone, code),
        signOut: () => session.signOut(),
        setLanguage: (language: Language) => session.setLanguage(language),
        setServerAddress: (text: string) => session.setServerAddress(text),

        /** Remembered across restarts. Resolves once the stored copy is read; a first download goes on after. */
        openGroup: async (id: Id) => session.workspace?.openGroup(id),
        closeGroup: async () => session.workspace?.openGroup(null),
        /** While she picks a group: reads the likeliest ones' books. Gives the function that lets go of them. */
        readAhead: () => {
            const ahead = session.workspace?.ahead;
            ahead?.start();
            return () => ahead?.drop();
        },
        dismissLostAccess: () => void store.dispatch(groupsChanged({ lostAccessTo: null })),

        /** The open group's books with her queue on top. Mutable: screens read them through `useBooks`. */
        books: (): Books | undefined => session.workspace?.open?.books,
        isPending: (recordId: Id) => session.workspace?.open?.isPending(recordId) ?? false,
        remember: (key: string, value: unknown) => session.workspace?.remembered?.set(key, value),

        submit: signedIn(submit),
        /** Changes nothing. A `submit` of the same command then takes less time. */
        preview: (command: Command): Judgement =>
            session.workspace ? preview(session.workspace, command) : refused("signed_out"),
        /** A sheet or collection less the rows that another officer has saved, or null if none is left. */
        withoutCollisions: (command: Command): Command | null => {
            const { workspace } = session;
            return workspace?.open
                ? withoutCollisions(workspace.open.books, command, workspace.judgeContext())
                : command;
        },

        resend: signedIn(resend),
        discard: signedIn(discard),
        saveTheRest: signedIn(saveTheRest),
        keepStanding: signedIn(keepStanding),
        resendStranded: signedIn(resendStranded),
        dismissStranded: signedIn(dismissStranded),
        dismissQueueDamage: signedIn(async (workspace): Promise<Result> => {
            workspace.queue.wasDamaged = false;
            workspace.publish();
            return { ok: true };
        }),

        /** Sends and fetches now. Resolves when both have ended, well or not. */
        refresh,
        cameOnline: () => void refresh(),
        /** Polling runs only in the foreground. Sending goes on for as long as the system lets it. */
        setForeground: (inForeground: boolean) => {
            device.inForeground = inForeground;
            if (!inForeground) return;
            void calendar.wake();
            void refresh();
        },
        /** Ends every timer and request loop. */
        stop: () => {
            calendar.stop();
            session.workspace?.close();
        },
    };
}

export type AppStore = ReturnType<typeof createAppStore>;
