import * as types from "@shg/types";
import * as z from "zod";

const pathOf = (id: string) => `#/components/schemas/${id}`;

function capitalised(name: string): string {
    return name.charAt(0).toUpperCase() + name.slice(1);
}

/** The document's named schemas. One that `@shg/types` exports keeps its name there. */
export class Components {
    private readonly registry = z.registry<{ id: string }>();

    constructor() {
        for (const [name, schema] of Object.entries(types)) {
            const isShape = schema instanceof z.ZodObject || schema instanceof z.ZodDiscriminatedUnion;
            const isBody = name.endsWith("Schema") && !name.endsWith("QuerySchema");
            if (isShape && isBody) this.refer(schema, name.replace(/Schema$/, ""));
        }
    }

    refer(schema: z.ZodType, nameIfNew: string): { $ref: string } {
        const id = this.registry.get(schema)?.id ?? capitalised(nameIfNew);
        if (!this.registry.has(schema)) this.registry.add(schema, { id });
        return { $ref: pathOf(id) };
    }

    schemas(): Record<string, object> {
        const { schemas } = z.toJSONSchema(this.registry, { io: "input", uri: pathOf, override: dropNoise });
        return Object.fromEntries(
            Object.entries(schemas)
                .map(([id, { $schema: _dialect, $id: _address, ...schema }]) => [id, schema] as const)
                .sort(([a], [b]) => (a < b ? -1 : 1))
        );
    }
}

/** Leaves out what only repeats the type: a safe integer's bounds, and the pattern behind a named format. */
export function dropNoise({ jsonSchema }: { jsonSchema: z.core.JSONSchema.BaseSchema }): void {
    if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
    if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
    if (jsonSchema.format !== undefined) delete jsonSchema.pattern;
}
