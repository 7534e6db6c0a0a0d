export * from "./sample-group";
export * from "./test-client";
export * from "./test-server";
export * from "./test-store";
