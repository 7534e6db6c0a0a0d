import * as NetInfo from "@react-native-community/netinfo";

/** Reports whether the phone has a network, now and on each change. Gives the way to stop. */
export function watchConnectivity(serverAddress: string, report: (isOnline: boolean) => void): () => void {
    // By default NetInfo probes an address of Google's.
    NetInfo.configure({
        reachabilityUrl: `${serverAddress}/health`,
        reachabilityMethod: "GET",
        reachabilityTest: (response) => Promise.resolve(response.status === 200),
        reachabilityShouldRun: () => serverAddress !== "",
    });
    // Only "surely no network" counts as offline: whether the server answers is found by asking it.
    return NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
}
