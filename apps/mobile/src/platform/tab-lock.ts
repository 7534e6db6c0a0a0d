/** Resolves once no other copy of the app is running, calling `onWait` if one is. A phone runs only one. */
export function becomeOnlyTab(_onWait: () => void): Promise<void> {
    return Promise.resolve();
}
