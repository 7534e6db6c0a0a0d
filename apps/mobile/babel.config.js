module.exports = (api) => {
    api.cache(true);
    return {
        presets: ["babel-preset-expo"],
        // Keeps the Paper components that the app does not use out of a release.
        env: {
            production: {
                plugins: [["react-native-paper/babel", { mappings: require.resolve("./scripts/paper-imports") }]],
            },
        },
    };
};
