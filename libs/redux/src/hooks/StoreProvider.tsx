import { createContext, type ReactNode, useContext } from "react";
import { Provider, useSelector } from "react-redux";
import type { AppStore } from "../app-store";
import type { AppState } from "../state/store";

const AppStoreContext = createContext<AppStore | null>(null);

export function StoreProvider({ app, children }: { app: AppStore; children: ReactNode }) {
    return (
        <AppStoreContext.Provider value={app}>
            <Provider store={app.store}>{children}</Provider>
        </AppStoreContext.Provider>
    );
}

/** The store's actions. Each keeps its identity, and may be passed around on its own. */
export function useAppStore(): AppStore {
    const app = useContext(AppStoreContext);
    if (!app) throw new Error("The store's hooks need a StoreProvider above them");
    return app;
}

export const useAppSelector = useSelector.withTypes<AppState>();
