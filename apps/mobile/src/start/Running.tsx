import { type AppStore, StoreProvider } from "@shg/redux";
import { Navigation } from "../navigation/Navigation";
import { UpdateDialog } from "./UpdateDialog";
import { useDeviceEvents } from "./use-device-events";
import { useFailureNews } from "./use-failure-news";

function Connected() {
    useDeviceEvents();
    useFailureNews();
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
