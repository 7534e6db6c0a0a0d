import type { Compilable, CompiledQuery, QueryResult } from "kysely";
import type { Database } from "./schema";

/**
 * For the queries of every request: building one takes longer than running it. `build` is called once for each
 * database, with placeholders, so it may only pass its values on to the builder.
 */
export function compiledOnce<Values extends object, Row>(
    build: (db: Database, values: Values) => Compilable<Row>
): (db: Database, values: Values) => Promise<QueryResult<Row>> {
    const compiled = new WeakMap<object, CompiledQuery<Row>>();
    return (db, values) => {
        const { adapter } = db.getExecutor();
        let query = compiled.get(adapter);
        if (!query) {
            query = build(db, new Proxy({ ...values }, { get: (_, name) => Symbol(String(name)) })).compile();
            compiled.set(adapter, query);
        }
        const parameters = query.parameters.map((parameter): unknown =>
            typeof parameter === "symbol" ? Reflect.get(values, parameter.description ?? "") : parameter
        );
        return db.executeQuery<Row>({ ...query, parameters });
    };
}
