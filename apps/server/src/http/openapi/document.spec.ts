import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { openApiDocument } from "./document";

const generated = JSON.stringify(openApiDocument());

test("the committed document is current; `npm run openapi` renews it", () => {
    const committed = readFileSync(new URL("../../../../../api/openapi.json", import.meta.url), "utf8");
    expect(JSON.parse(committed)).toEqual(JSON.parse(generated));
});

test("every reference names a schema of the document, and operation ids are unique", () => {
    const referred = [...generated.matchAll(/"\$ref":"([^"]+)"/g)].map(([, target]) => target);
    const named = Object.keys(JSON.parse(generated).components.schemas).map((id) => `#/components/schemas/${id}`);
    expect(named).toEqual(expect.arrayContaining([...new Set(referred)]));

    const operationIds = [...generated.matchAll(/"operationId":"(\w+)"/g)].map(([, id]) => id);
    expect(new Set(operationIds).size).toBe(operationIds.length);
});
