import type { FastifyInstance } from "fastify";

/** No request of the API goes deeper than three. */
const MAX_DEPTH = 16;

function isTooDeep(json: string): boolean {
    let depth = 0;
    let inString = false;
    for (let index = 0; index < json.length && depth <= MAX_DEPTH; index++) {
        const character = json[index];
        if (character === '"') inString = !inString;
        else if (inString) index += character === "\\" ? 1 : 0;
        else if (character === "{" || character === "[") depth++;
        else if (character === "}" || character === "]") depth--;
    }
    return depth > MAX_DEPTH;
}

/** JSON is the only body that the API takes. An empty one counts as none. */
export function acceptJsonBodies(app: FastifyInstance): void {
    const parse = app.getDefaultJsonParser("error", "error");
    app.removeAllContentTypeParsers();
    app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, text, done) => {
        if (text === "") done(null, undefined);
        else if (isTooDeep(text)) done(Object.assign(new Error("The body is nested too deeply"), { statusCode: 400 }));
        else void parse(request, text, done);
    });
}
