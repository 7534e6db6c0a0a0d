import { API_VERSION, publicRoutes, readRoutes, type Route, syncRoutes, userRoutes, writeRoutes } from "@shg/types";
import { Components } from "./components";
import { operationOf, type Section } from "./operation";

const sections: { name: Section; description: string; routes: Record<string, Route> }[] = [
    { name: "public", description: "Open to anyone", routes: publicRoutes },
    { name: "user", description: "The signed-in user's own", routes: userRoutes },
    { name: "sync", description: "Keeping a copy of the books", routes: syncRoutes },
    { name: "read", description: "For the group's active members", routes: readRoutes },
    { name: "write", description: "For the group's active officers", routes: writeRoutes },
];

export function openApiDocument(): object {
    const components = new Components();
    const paths: Record<string, Record<string, object>> = {};
    for (const section of sections) {
        for (const [name, route] of Object.entries(section.routes)) {
            const operations = (paths[route.path.replaceAll(/:(\w+)/g, "{$1}")] ??= {});
            operations[route.method.toLowerCase()] = operationOf(name, route, section.name, components);
        }
    }
    return {
        openapi: "3.1.0",
        info: {
            title: "Self Help Group Manager",
            version: String(API_VERSION),
            description: "Money is in whole paise, dates are YYYY-MM-DD and months YYYY-MM.",
            license: { name: "MIT", identifier: "MIT" },
        },
        security: [{ session: [] }],
        tags: sections.map(({ name, description }) => ({ name, description })),
        paths,
        components: { securitySchemes: { session: { type: "http", scheme: "bearer" } }, schemas: components.schemas() },
    };
}
