const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const subsetFont = require("subset-font");

const FONT = "MaterialCommunityIcons.ttf";
const NAMES = "MaterialCommunityIcons.json";
const vendor = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const sourceDir = path.join(__dirname, "../src");
const outputDir = path.join(__dirname, "../dist/glyphs");

function quotedWords() {
    const files = readdirSync(sourceDir, { recursive: true }).filter((name) => /(?<!\.spec)\.tsx?$/.test(name));
    const source = files.map((name) => readFileSync(path.join(sourceDir, name), "utf8")).join("\n");
    return new Set(source.match(/(?<=")[a-z\d-]+(?=")/g));
}

/** Cuts the icon font (1.3 MB) and its table of names down to the icons that the source names. */
async function writeUsedGlyphs() {
    const words = quotedWords();
    const used = Object.entries(require(`${vendor}/glyphmaps/${NAMES}`)).filter(([name]) => words.has(name));
    const font = readFileSync(require.resolve(`${vendor}/Fonts/${FONT}`));
    const characters = String.fromCodePoint(...used.map(([, codePoint]) => codePoint));

    const files = { [FONT]: path.join(outputDir, FONT), [NAMES]: path.join(outputDir, NAMES) };
    mkdirSync(outputDir, { recursive: true });
    writeFileSync(files[FONT], await subsetFont(font, characters, { targetFormat: "sfnt" }));
    writeFileSync(files[NAMES], JSON.stringify(Object.fromEntries(used)));
    return files;
}

module.exports = { writeUsedGlyphs };
