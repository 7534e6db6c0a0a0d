// Stand-ins for native modules. The first three are their libraries' own.
jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

jest.mock("expo-secure-store", () => {
    const secrets = new Map();
    return {
        AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device only",
        getItemAsync: jest.fn(async (key) => secrets.get(key) ?? null),
        setItemAsync: jest.fn(async (key, secret) => void secrets.set(key, secret)),
        deleteItemAsync: jest.fn(async (key) => void secrets.delete(key)),
    };
});
jest.mock("@react-native-community/datetimepicker", () => ({
    __esModule: true,
    default: () => null,
    DateTimePickerAndroid: { open: jest.fn() },
}));
