export * from "./command-of";
export * from "./random";
export * from "./random-books";
export * from "./random-command";
export * from "./test-group";
