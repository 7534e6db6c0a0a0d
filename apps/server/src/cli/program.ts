import { Command } from "commander";
import { version } from "../../../../package.json";
import { loadConfig } from "../config/config";
import { backup } from "./backup";
import { demo } from "./demo";
import { explain } from "./explain";
import { migrate } from "./migrate";
import { restore } from "./restore";
import { serve } from "./serve";
import { verify } from "./verify";

const config = () => loadConfig(process.env);

const program = new Command("shg-manager")
    .description("Keeps self-help groups' books. Settings are environment variables: see docs/usage/configuration.md.")
    .version(version)
    .showHelpAfterError();

program
    .command("serve")
    .description("migrate the store, then serve the API and the web app")
    .action(() => serve(config()));

program
    .command("migrate")
    .description("bring the store's tables up to this version")
    .action(() => migrate(config()));

program
    .command("demo")
    .description("serve a three-year-old sample group from a separate store")
    .option("--fresh", "discard the sample store and write it again", false)
    .action((options: { fresh: boolean }) => demo(config(), options.fresh));

program
    .command("backup")
    .description("write the whole store to one file; safe while the server runs")
    .argument("[file]", "a new file (default: one in the data folder's backups/)")
    .action((file?: string) => backup(config(), file));

program
    .command("restore")
    .description("load a backup into the store, SQLite or PostgreSQL alike; stop the server first")
    .argument("<file>", "the backup")
    .option("--replace", "if the store holds data, back it up and replace it", false)
    .action((file: string, options: { replace: boolean }) => restore(config(), file, options.replace));

program
    .command("verify")
    .description("recompute every group's books from its entries and report any difference")
    .action(() => verify(config()));

// Whatever the server writes holds private data.
process.umask(0o077);

try {
    await program.parseAsync();
} catch (error) {
    console.error(explain(error) ?? error);
    process.exitCode = 1;
}
