export interface ServerSettings {
    defaultAddress: string;
    canChange: boolean;
    allowsPlainHttp: boolean;
}

export const server: ServerSettings = {
    defaultAddress: process.env.EXPO_PUBLIC_SERVER_URL ?? "",
    canChange: true,
    allowsPlainHttp: __DEV__,
};
