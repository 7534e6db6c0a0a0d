import * as NetInfo from "@react-native-community/netinfo";
import { renderHook } from "@testing-library/react-native";
import { getLocales } from "expo-localization";
import { BackHandler } from "react-native";
import { useBackButton } from "./back-button";
import { watchConnectivity } from "./connectivity";
import { devicePorts } from "./ports";
import { becomeOnlyTab } from "./tab-lock";

jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => []) }));

it("probes only our own server, and counts only a sure lack of network as offline", () => {
    const report = jest.fn();
    watchConnectivity("https://shg.example.org", report);
    expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe("https://shg.example.org/health");
    const [listener] = NetInfo.addEventListener.mock.lastCall;
    for (const isConnected of [true, null, false]) listener({ isConnected, isInternetReachable: false });
    expect(report.mock.calls.flat()).toEqual([true, true, false]);
});

it("probes nothing until a server is known", () => {
    watchConnectivity("", jest.fn());
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
    [["mr", "en"], "mr"],
    [["gu", "hi", "en"], "hi"],
    [["ta"], "en"],
])("a phone set to %j starts in %s", (codes, expected) => {
    getLocales.mockReturnValueOnce(codes.map((languageCode) => ({ languageCode })));
    expect(devicePorts().deviceLanguage).toBe(expected);
});

it.each([true, false])("plain HTTP is allowed only in development (%s)", (isDevelopment) => {
    const replaced = jest.replaceProperty(globalThis, "__DEV__", isDevelopment);
    jest.isolateModules(() => expect(require("./server").server.allowsPlainHttp).toBe(isDevelopment));
    replaced.restore();
});

it("takes Android's Back only while asked to", () => {
    const remove = jest.fn();
    const listen = jest.spyOn(BackHandler, "addEventListener").mockReturnValue({ remove });
    const onBack = jest.fn();
    const { rerender } = renderHook((isActive) => useBackButton(isActive, onBack), { initialProps: true });
    expect(listen.mock.lastCall[1]()).toBe(true);
    expect(onBack).toHaveBeenCalledTimes(1);
    rerender(false);
    expect(remove).toHaveBeenCalledTimes(1);
});

it("never waits for another tab", async () => {
    const onWait = jest.fn();
    await becomeOnlyTab(onWait);
    expect(onWait).not.toHaveBeenCalled();
});
