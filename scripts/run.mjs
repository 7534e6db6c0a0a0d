// The entry point of the npm scripts. Plain JavaScript, since nothing is installed yet in a fresh clone.
import { installIfStale } from "./install.mjs";
import { root, run } from "./shell.mjs";

const [task = "", ...args] = process.argv.slice(2);

/** @param {string[]} fileAndArgs */
function typescript(...fileAndArgs) {
    run(process.execPath, ["--import", "tsx", ...fileAndArgs]);
}

function build() {
    installIfStale();
    typescript("scripts/build/main.ts");
}

/** npm passes a signal only to the shell between us, and Debian's then dies without passing it on. */
function stopWhenOrphaned() {
    const parent = process.ppid;
    setInterval(() => process.ppid === parent || process.kill(process.pid, "SIGTERM"), 500).unref();
}

/** @param {string} command */
async function shgManager(command) {
    stopWhenOrphaned();
    build();
    process.argv.splice(2, 1, command);
    await import(new URL("../apps/server/dist/cli/main.mjs", import.meta.url).href);
}

/** @type {Record<string, () => unknown>} */
const tasks = {
    dependencies: installIfStale,
    build,
    start: () => shgManager("serve"),
    demo: () => shgManager("demo"),
    test() {
        installIfStale();
        run("npm", ["run", "test:unit"]);
        run("npm", ["test", "--workspace", "@shg/mobile"]);
        run("npm", ["run", "test:e2e"]);
    },
    bench() {
        build();
        typescript("bench/main.ts", ...args);
    },
    // npm runs `prepare` after every install here, and also when another project installs this one from git.
    // Only then is a build wanted.
    prepare() {
        if (process.env.npm_config_local_prefix !== root) build();
    },
};

await tasks[task]?.();
