import { buildServer } from "./server";
import { buildWeb } from "./web";

await buildServer();
await buildWeb();
