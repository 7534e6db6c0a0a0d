import { createNavigationContainerRef, DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { type Focus, PatientStore, useOpenGroup, useSession } from "@shg/redux";
import { type ReactNode, useEffect } from "react";
import { reportOpenScreens } from "../platform/back-button";
import { useAppTheme } from "../theme";
import { screensOnEntering } from "./enter-group";
import { loadScreensAhead } from "./on-demand";
import { screens } from "./screens";
import { Stack } from "./Stack";
import type { RootParams, ScreenName } from "./types";

export const navigationRef = createNavigationContainerRef<RootParams>();

const needNoBooks: ScreenName[] = ["GroupPicker", "GroupForm", "Settings", "Outbox", "SignIn"];
const everyScreen = Object.keys(screens).filter((name): name is ScreenName => name in screens);

// oxlint-disable-next-line typescript/no-unnecessary-type-parameters -- it ties a name to its own component's props
function declare<Name extends ScreenName>(name: Name) {
    const component = screens[name];
    return component && <Stack.Screen key={name} name={name} component={component} />;
}

/** Each stage is a stack of its own, so that no screen outlives the books or the user that it shows. */
function useStage(): { key: string; first: ScreenName[]; only?: ScreenName[] } {
    const { phase } = useSession();
    const { id, status } = useOpenGroup();
    if (phase !== "signedIn") return { key: "signedOut", first: ["SignIn"], only: ["SignIn"] };
    if (status === "none") return { key: "choosing", first: ["GroupPicker"], only: needNoBooks };
    if (status !== "ready") return { key: "opening", first: ["Opening"], only: ["Opening", "SignIn"] };
    return { key: `group ${id}`, first: screensOnEntering(id) };
}

function reportDepth(): void {
    reportOpenScreens(
        navigationRef.getRootState()?.index ?? 0,
        () => navigationRef.canGoBack() && navigationRef.goBack()
    );
}

function withOwnStore({ navigation, children }: { navigation: Focus; children: ReactNode }) {
    return <PatientStore focus={navigation}>{children}</PatientStore>;
}

export function Navigation() {
    const { colors, dark } = useAppTheme();
    const { key, first, only } = useStage();
    const isInGroup = only === undefined;
    useEffect(() => {
        if (isInGroup) loadScreensAhead();
    }, [isInGroup]);
    const base = dark ? DarkTheme : DefaultTheme;
    const theme = {
        ...base,
        colors: { ...base.colors, primary: colors.primary, background: colors.background, text: colors.onSurface },
    };
    return (
        <NavigationContainer
            key={key}
            ref={navigationRef}
            theme={theme}
            initialState={{ routes: first.map((name) => ({ name })) }}
            documentTitle={{ enabled: false }}
            onReady={reportDepth}
            onStateChange={reportDepth}
        >
            <Stack.Navigator screenOptions={{ headerShown: false, freezeOnBlur: true }} screenLayout={withOwnStore}>
                {(only ?? everyScreen).map(declare)}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
