export * from "./random-books";
export * from "./random-command";
export * from "./test-group";
