import { type AppStore, StoreProvider } from "@shg/redux";
import { Navigation } from "../navigation/Navigation";
import { UpdateDialog } from "./UpdateDialog";
import { useDeviceEvents } from "./use-device-events";

function Connected() {
    useDeviceEvents();
    return (
        <>
            <Navigation />
            <UpdateDialog />
        </>
    );
}

export function Running({ app }: { app: AppStore }) {
    return (
        <StoreProvider app={app}>
            <Connected />
        </StoreProvider>
    );
}
