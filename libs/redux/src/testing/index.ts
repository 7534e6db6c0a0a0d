export * from "./commands";
export * from "./test-phone";
export { save } from "./village";
