const shippedAsModules = [
    "(jest-)?react-native",
    "@react-native",
    "expo",
    "@expo",
    "@react-navigation",
    "standard-navigation",
    "uuid",
    "immer",
    "react-redux",
    "@reduxjs",
];

module.exports = {
    preset: "jest-expo/android",
    roots: ["<rootDir>/src"],
    testMatch: ["**/*.spec.{ts,tsx}"],
    setupFiles: ["<rootDir>/src/testing/native-mocks.js"],
    transformIgnorePatterns: [`/node_modules/(?!(${shippedAsModules.join("|")}))`],
    // The first test of a file also waits for React Native to be compiled.
    testTimeout: 120_000,
};
