import { writeFileSync } from "node:fs";
import { openApiDocument } from "../apps/server/src/http/openapi/document";

writeFileSync(new URL("../api/openapi.json", import.meta.url), `${JSON.stringify(openApiDocument(), null, 2)}\n`);
