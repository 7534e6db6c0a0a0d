const table = require("react-native-paper/lib/mappings.json");

// Paper's own table of where each export lives lacks its themes, and one missing name brings in the whole library.
const themes = ["MD3LightTheme", "MD3DarkTheme"].map((name) => [
    name,
    { path: "lib/module/styles/themes/index", name },
]);

module.exports = { ...table, mappings: { ...table.mappings, ...Object.fromEntries(themes) } };
